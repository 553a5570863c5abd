export const byId = <Kind extends HTMLElement>(id: string): Kind => document.getElementById(id) as Kind;

export function reveal(id: string): void {
  const notice = byId(id);
  notice.hidden = false;
  notice.scrollIntoView({ block: 'nearest' });
}

export function hide(...ids: string[]): void {
  for (const id of ids) byId(id).hidden = true;
}
