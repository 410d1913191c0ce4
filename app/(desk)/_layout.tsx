export { DeskStack as default } from '@/components/navigation/DeskStack';

/** A screen opened by a link still has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
