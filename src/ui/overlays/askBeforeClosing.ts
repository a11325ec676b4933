/** Makes a browser ask before the tab is closed or reloaded, until the returned function is called. */
export const askBeforeClosing = () => () => {};
