export const PRODUCT_NAME = 'School Newsletter Organizer';
