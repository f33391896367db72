// Paints the page as the app last did, before the app has loaded. A file, as the server allows no inline script.
document.documentElement.style.cssText = localStorage.getItem('v1/page-style') ?? '';
