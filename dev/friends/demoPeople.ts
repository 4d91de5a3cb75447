import type { CharacterId } from "@unlatch/core/catalog/characters";

export type DemoPerson = {
  username: string;
  displayName: string;
  characterId: CharacterId;
  /** In E.164, from the ranges reserved for fiction. */
  phoneNumber?: string;
  inviteCode?: string;
  /** The person trains for `durationMin` a day, and rests on every `restInterval`-th day. */
  routine?: { dayCount: number; durationMin: number; restInterval: number };
};

/** The friend that the simulator's controls act as. */
export const SIMULATED_FRIEND: DemoPerson = {
  username: "maya_lifts",
  displayName: "Maya Okafor",
  characterId: "summit",
  phoneNumber: "+14155550117",
  routine: { dayCount: 90, durationMin: 60, restInterval: 13 },
};

export const DEMO_FRIENDS: DemoPerson[] = [
  SIMULATED_FRIEND,
  {
    username: "jonas_b",
    displayName: "Jonas Berg",
    characterId: "tempo",
    routine: { dayCount: 45, durationMin: 50, restInterval: 3 },
  },
  {
    username: "sofia_runs",
    displayName: "Sofía Reyes",
    characterId: "ember",
    routine: { dayCount: 30, durationMin: 35, restInterval: 6 },
  },
  {
    username: "kenji",
    displayName: "Kenji Mori",
    characterId: "dash",
    routine: { dayCount: 24, durationMin: 40, restInterval: 2 },
  },
  { username: "noor_h", displayName: "Noor Haddad", characterId: "sprout" },
];

export const DEMO_REQUEST_SENDER: DemoPerson = {
  username: "priya_n",
  displayName: "Priya Nair",
  characterId: "kettle",
  routine: { dayCount: 14, durationMin: 45, restInterval: 4 },
};

/** People to find by username, by invite code, or through `DEMO_CONTACTS`. */
export const DEMO_STRANGERS: DemoPerson[] = [
  {
    username: "leo_climbs",
    displayName: "Leo Martin",
    characterId: "dash",
    phoneNumber: "+14155550132",
    inviteCode: "PUMP2345",
    routine: { dayCount: 20, durationMin: 70, restInterval: 2 },
  },
  {
    username: "hannah_w",
    displayName: "Hannah Wright",
    characterId: "sprout",
    phoneNumber: "+442079460958",
  },
];
