import { daySchema, type Region } from '@newsletter/shared';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

// Anyone can type an address, so a value that makes no sense is dropped.
const day = (text: string): string | undefined => daySchema.safeParse(text).data;
const page = (text: string): number | undefined => (/^[1-9]\d?$/.test(text) ? Number(text) : undefined);

function region(text: string): Region | undefined {
  const [left = NaN, top = NaN, right = NaN, bottom = NaN] = text.split('_').map(Number);
  return left < right && top < bottom ? { left, top, right, bottom } : undefined;
}

const regionText = (edges?: Region): string =>
  edges ? [edges.left, edges.top, edges.right, edges.bottom].map((edge) => edge.toFixed(4)).join('_') : '';

/** Every address but Home's is under /app, clear of the API's routes. */
export const links: LinkingOptions<StackRoutes> = {
  prefixes: ['school-newsletter://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'app/welcome',
      FamilySetup: 'app/setup',
      Tabs: {
        screens: {
          Home: '',
          Calendar: { path: 'app/calendar', parse: { day } },
          Notices: 'app/notices',
          Family: 'app/family',
          Settings: 'app/settings',
        },
      },
      Children: 'app/children',
      ChildForm: 'app/child/:childId?',
      Scan: 'app/scan',
      Review: 'app/notices/:noticeId',
      NoticePages: {
        path: 'app/notices/:noticeId/pages',
        parse: { page, region },
        stringify: { region: regionText },
      },
      EntryDetail: 'app/entries/:entryId',
      EntryForm: { path: 'app/entry-form/:entryId?', parse: { day } },
    },
  },
};
