const IF_URGENT = 'In an emergency, call your local emergency services.';

export const assistant = {
  title: 'Assistant',
  disclaimer: 'Educational information only. It is not a diagnosis or a professional’s advice.',
  offline: `You’re offline, so the assistant can’t answer. ${IF_URGENT}`,
  welcome:
    'Pick symptoms or describe what you notice, and I’ll share general information. If you could be pregnant or gave birth in the past year, please say so.',
  field: 'Describe a symptom',
  symptoms: 'Symptoms',
  waiting: 'Looking that up…',
  failed: (reason: string): string => `${reason} ${IF_URGENT}`,
  urgent: 'Get help now',
  source: (name: string): string => `Source: ${name}`,
  linkFailed: 'That link didn’t open.',
  seeProfessional: 'See a professional',
  seeSpecialist: (specialty: string): string => `See a professional: ${specialty}`,
};

/** A chip's label is sent as her words. */
export const symptomChips = [
  'Cramps',
  'Late period',
  'Bloating',
  'Headache',
  'Low mood',
  'Anxiety',
  'Tiredness',
  'Poor sleep',
  'Spotting',
  'Discharge',
  'Itching',
  'Breast pain',
  'Acne',
  'Nausea',
  'Fever',
  'Very heavy bleeding',
  'Severe pain',
  'Pregnant',
];
