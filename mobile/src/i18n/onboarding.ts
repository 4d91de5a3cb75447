export const onboardingText = {
  formatStep: (stepNumber: number, stepCount: number): string =>
    `Step ${stepNumber} of ${stepCount}`,
  next: "Next",
  skip: "Skip for now",
  illustration: {
    atHome: "At home",
    away: "Out training",
    description: "The apps you choose are locked at home and open when you’re out.",
  },
  profile: {
    title: "Who’s training?",
    intro: "This is how friends see you on the board.",
    displayName: "Display name",
    username: "Username",
    usernameHint: "Friends can search for this.",
    character: "Starter character",
  },
  screenTime: {
    title: "Let Unlatch lock apps",
    intro: "Your phone’s screen-time controls do the locking, so Unlatch needs your permission.",
    skip: "Continue without blocking",
  },
  apps: {
    title: "Choose what to lock",
    intro: "Pick the apps that keep you on the sofa. You can change them later.",
  },
  home: {
    title: "Set your home",
    intro: "Apps lock inside the circle and unlock when you leave it.",
    notAtHome: "I’m not at home now",
    finishWithoutLocation: "Finish without location",
  },
};
