import { HistoryScreen } from '@screens/history/HistoryScreen';
import { DayLogScreen } from '@screens/log/DayLogScreen';
import { TagsScreen } from '@screens/tags/TagsScreen';
import type { Screens } from '../routes';

export const moodScreens: Screens = {
  DayLog: DayLogScreen,
  History: HistoryScreen,
  Tags: TagsScreen,
};
