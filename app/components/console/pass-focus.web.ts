/** Gives a leaving row's keyboard focus to the row that takes its place, or else to the screen's first choice. */
export function passFocus(row: HTMLElement | null): void {
  const screen = row?.closest('main');
  if (!row || !screen || !row.contains(document.activeElement)) return;
  const rows = Array.from(screen.querySelectorAll('article'));
  const place = rows.indexOf(row);
  const heir =
    rows[place + 1] ?? rows[place - 1] ?? screen.querySelector<HTMLElement>('[role=radio], [role=tab]');
  heir?.focus({ preventScroll: true });
}
