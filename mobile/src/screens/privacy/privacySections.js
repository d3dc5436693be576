// The privacy notice. Change it together with what the app or the server stores.
export const PRIVACY_SECTIONS = [
  {
    title: 'Only on this phone',
    paragraphs: [
      'Workouts that Tercet reads from Apple Health or Health Connect: their sport, time, duration, distance, heart rate and power. They tick off your sessions and adapt your plan. Tercet never uploads them, and never writes to either.',
      'Your reminder settings, and a guided session or set-up that you haven’t finished.',
    ],
  },
  {
    title: 'In your account, on our server',
    paragraphs: [
      'Your email address, race, schedule, equipment, abilities, units, thresholds and plan; your logs and ratings; niggles with their notes; time off, including whether it was illness; your changes to the plan and your requests to the coach.',
      'When a Health workout completes a session, your account learns only that the session is done, and anything that you enter or confirm. Your plan adapts to all of your training, so its hours and lengths can reflect those workouts.',
      'If you connect Strava: an encrypted access key, and each workout’s sport, time, duration, distance, heart rate and power. No routes or locations.',
      'All of this is used only to build your plan and to keep it the same on your phones.',
    ],
  },
  {
    title: 'For how long',
    paragraphs: [
      'Your account stays until you choose Delete account in Profile, which removes it from the server and this phone at once. An entry that you delete is hidden, and stays stored until then. Backups of the server keep their copy until they are replaced.',
      'Signing out leaves your training on this phone. You can remove it from the sign-in screen, or by uninstalling Tercet.',
      'Disconnecting Strava erases its workouts’ times, distances, heart rates and power; their dates and sports stay. When you stop reading from Health, the workouts already read stay on this phone.',
      'A sign-in code lasts 10 minutes, and a sign-in 90 days after its last use. Counters that limit sign-in attempts hold a scrambled form of your email and network addresses for about a day.',
    ],
  },
  {
    title: 'Who else sees it',
    paragraphs: [
      'Our hosting provider stores the server’s data, and our email provider delivers your sign-in codes. Strava knows when you connect it.',
      'Tercet has no adverts, analytics or tracking, and sells nothing. A share card or an export goes only where you send it, and includes Health workouts.',
    ],
  },
];
