export const care = {
  title: 'Care',
  offline: 'You’re offline. Articles that you have opened are still in the Library.',
  help: 'Get help',
  learn: 'Learn',
  work: 'Your work',
};

/** The rows that lead to each screen, on the Care tab and on Home. */
export const destinations = {
  Assistant: { title: 'Ask the assistant', detail: 'Learn about a symptom. It never diagnoses.' },
  Directory: { title: 'Find a professional', detail: 'Doctors, specialists and clinics' },
  Appointments: { title: 'Appointments', detail: 'Upcoming and past' },
  Messages: { title: 'Messages', detail: 'Your conversations with professionals' },
  Library: { title: 'Library', detail: 'Short articles on health and well-being' },
  Reels: { title: 'Reels', detail: 'Short videos' },
  Nutrition: { title: 'Nutrition', detail: 'Food, supplements and personal support' },
  PsychologicalSupport: {
    title: 'Psychological Support',
    detail: 'Stress, mood and someone to talk to',
  },
  ProfessionalConsole: {
    title: 'Professional console',
    detail: 'Slots, bookings, inbox and reviews',
  },
  AdminConsole: { title: 'Admin console', detail: 'Approvals, requests and content' },
};

export const consoles = {
  offline: 'You’re offline. Connect to make changes.',
  slots: 'Slots',
  bookings: 'Bookings',
  inbox: 'Inbox',
  careRequests: 'Care Requests',
  review: 'Review queue',
  profile: 'Profile',
  professionals: 'Professionals',
  deletions: 'Deletions',
  articles: 'Articles',
  reels: 'Reels',
};
