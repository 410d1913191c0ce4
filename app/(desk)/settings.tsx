export { SettingsView as default } from '@/components/settings/SettingsView';
