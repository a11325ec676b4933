// The browser counts clicks at the user's own double-click speed. Responder events leave that count out.
export const isSecondTap = () =>
  window.event instanceof UIEvent && window.event.detail > 1;
