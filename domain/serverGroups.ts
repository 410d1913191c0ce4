import type { ServerGroup } from './records/directory';
import { comparableText } from './visibleText';

export const serverGroupText = ({ source, name }: ServerGroup): string => `${source}: ${name}`;

export const isSameServerGroup = (a: ServerGroup, b: ServerGroup): boolean =>
  a.source === b.source && comparableText(a.name) === comparableText(b.name);

export const serverGroupsBeyond = (links: ServerGroup[] = [], others: ServerGroup[] = []) =>
  links.filter((link) => !others.some((other) => isSameServerGroup(link, other)));
