/** What watches over every screen. */
export function Watchers() {
  return null;
}
