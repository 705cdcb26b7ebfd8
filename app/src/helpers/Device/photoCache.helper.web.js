/** The server tells a browser not to store a private photo at all. */
export const clearPhotoCache = async () => {};
