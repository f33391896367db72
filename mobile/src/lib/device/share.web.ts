/** Resolves to false where there is no share sheet, as on plain HTTP and most desktops. */
export async function shareText(text: string): Promise<boolean> {
  if (!navigator.share) return false;
  return navigator.share({ text }).then(
    () => true,
    (error: DOMException) => error.name === 'AbortError',
  );
}
