export const DEMO_PASSWORD = "wrenchfolio";

export interface Builder {
  /** Also the uid. */
  id: BuilderId;
  handle: string;
  email: string;
  bio: string;
  garage_public: boolean;
  is_moderator: boolean;
  /** Whether a close-up of their first vehicle stands as their avatar. */
  hasAvatar: boolean;
}

const PEOPLE = {
  maya: {
    handle: "boxer_maya",
    hasAvatar: true,
    bio: "Flat fours, foggy mornings and a two-car garage holding three. Seattle.",
  },
  kenji: { handle: "kenji_2jz", hasAvatar: true, bio: "Two Supras, twenty-three years apart. Torrance, CA." },
  walt: {
    handle: "mopar_walt",
    hasAvatar: true,
    bio: "Retired machinist. If it has a carburetor, bring it over. Detroit.",
  },
  ingrid: {
    handle: "aircooled_ingrid",
    hasAvatar: true,
    bio: "No radiators here. Sunday runs on Angeles Crest.",
  },
  dani: { handle: "dani_offgrid", hasAvatar: true, bio: "Airing down since 2016. Denver, when I am home." },
  marcus: {
    handle: "apex_marcus",
    hasAvatar: true,
    bio: "Track day instructor in Austin. Brakes first, power last.",
  },
  rosa: { handle: "rosa_wrenches", bio: "Welder by day, truck builder by night. Phoenix." },
  theo: {
    handle: "theo_tuned",
    hasAvatar: true,
    bio: "German daily drivers with too many data logs. Chicago.",
  },
  priya: {
    handle: "priya_rallies",
    hasAvatar: true,
    bio: "Rallycross on Saturday, autocross on Sunday. Portland.",
  },
  cole: { handle: "cole_overland", bio: "Long weekends, short beds. Salt Lake City." },
  vivian: {
    handle: "quiet_viv",
    garage_public: false,
    bio: "Keeping the receipts, and keeping them to myself.",
  },
  sam: {
    handle: "sam_moderates",
    is_moderator: true,
    bio: "I check the parts you submit. Fourteen years behind a parts counter.",
  },
};

export type BuilderId = keyof typeof PEOPLE;

export const BUILDERS: Builder[] = Object.entries(PEOPLE).map(([id, person]) => ({
  id: id as BuilderId,
  email: `${person.handle}@wrenchfolio.test`,
  garage_public: true,
  is_moderator: false,
  hasAvatar: false,
  ...person,
}));
