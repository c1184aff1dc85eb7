import { assistantScreens } from './stacks/assistant';
import { bookingScreens } from './stacks/booking';
import { chatScreens } from './stacks/chat';
import { contentScreens } from './stacks/content';
import { requestsScreens } from './stacks/requests';

/** Consoles, video and markdown are left out: they load only when they are opened. */
const SCREENS = [
  assistantScreens.Assistant,
  bookingScreens.Directory,
  bookingScreens.Professional,
  bookingScreens.Appointments,
  chatScreens.Messages,
  chatScreens.Conversation,
  contentScreens.Library,
  requestsScreens.Nutrition,
  requestsScreens.PsychologicalSupport,
];

/** Loads the screens that the Care tab leads to, while she reads its rows. */
export function warmCare(): void {
  for (const screen of SCREENS) screen.warm();
}
