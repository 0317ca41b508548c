const SUBARU = [
  "2002-2007 Subaru WRX",
  "2008-2014 Subaru WRX",
  "2015-2021 Subaru WRX",
  "2022+ Subaru WRX",
  "2004-2021 Subaru STI",
  "2004-2008 Subaru Forester XT",
  "2005-2009 Subaru Legacy GT",
];
const HONDA = [
  "1992-2000 Honda Civic",
  "2006-2011 Honda Civic Si",
  "2017-2021 Honda Civic Type R",
  "2008-2012 Honda Accord",
  "2000-2009 Honda S2000",
  "1994-2001 Acura Integra",
  "2002-2006 Acura RSX",
];
const MIATA = ["1990-1997 Mazda Miata", "1999-2005 Mazda Miata", "2006-2015 Mazda MX-5", "2016+ Mazda MX-5"];
const TOYOTA_AND_NISSAN = [
  "1993-1998 Toyota Supra",
  "2020+ Toyota GR Supra",
  "2013-2020 Subaru BRZ / Scion FR-S",
  "2022+ Toyota GR86 / Subaru BRZ",
  "1989-1998 Nissan 240SX",
  "2003-2009 Nissan 350Z",
];
const JAPANESE = [
  ...SUBARU.slice(0, 5),
  ...HONDA.slice(0, 5),
  ...MIATA.slice(0, 2),
  ...TOYOTA_AND_NISSAN,
  "1993-1995 Mazda RX-7",
  "2003-2006 Mitsubishi Evo 8/9",
];
const VOLKSWAGEN_GROUP = [
  "2010-2014 Volkswagen Golf GTI",
  "2015-2021 Volkswagen Golf GTI",
  "2022+ Volkswagen Golf R",
  "2015-2020 Audi S3",
  "2010-2016 Audi S4",
];
const BMW = [
  "1992-1999 BMW E36 3 Series",
  "2001-2006 BMW E46 M3",
  "2012-2018 BMW F30 3 Series",
  "2015-2020 BMW F80 M3",
];
const EUROPEAN = [...VOLKSWAGEN_GROUP, ...BMW, "2006-2012 Porsche Cayman", "2005-2012 Porsche 911"];
const MUSTANG = [
  "1979-1993 Ford Mustang",
  "1994-2004 Ford Mustang",
  "2005-2014 Ford Mustang",
  "2015-2023 Ford Mustang",
];
const MODERN_MUSCLE = [
  ...MUSTANG.slice(2),
  "2016-2024 Chevrolet Camaro",
  "2005-2013 Chevrolet Corvette",
  "2008-2023 Dodge Challenger",
];
const CLASSIC_AMERICAN = [
  "1967-1969 Chevrolet Camaro",
  "1964-1972 Chevrolet Chevelle",
  "1967-1972 Chevrolet C10",
  "1965-1970 Ford Mustang",
  "1968-1970 Dodge Charger",
];
const JEEP = [
  "1997-2006 Jeep Wrangler TJ",
  "2007-2018 Jeep Wrangler JK",
  "2018+ Jeep Wrangler JL",
  "2020+ Jeep Gladiator",
];
const OFF_ROAD = [
  ...JEEP,
  "2021+ Ford Bronco",
  "2019+ Ford Ranger",
  "2015+ Ford F-150",
  "2016-2023 Toyota Tacoma",
  "2024+ Toyota Land Cruiser",
  "2015+ Chevrolet Colorado",
];

/** Vehicles that each brand plausibly makes parts for. The pairing with individual product lines is invented. */
export const FITMENT_GROUPS: { brands: string[]; fitments: string[] }[] = [
  { brands: ["COBB Tuning", "GrimmSpeed", "IAG Performance", "PERRIN"], fitments: SUBARU },
  { brands: ["Hybrid Racing", "K-Tuned", "Mugen", "Skunk2", "Spoon Sports"], fitments: HONDA },
  { brands: ["Flyin' Miata", "Racing Beat"], fitments: MIATA },
  {
    brands: [
      "A'PEXi",
      "ACT",
      "Cusco",
      "EXEDY",
      "GReddy",
      "HKS",
      "Injen",
      "Invidia",
      "Seibon Carbon",
      "TEIN",
      "Tomei",
    ],
    fitments: JAPANESE,
  },
  {
    brands: ["034Motorsport", "APR", "CTS Turbo", "Integrated Engineering", "Unitronic"],
    fitments: VOLKSWAGEN_GROUP,
  },
  { brands: ["Dinan"], fitments: BMW },
  { brands: ["Akrapovič", "AWE", "H&R", "KW", "Maxton Design"], fitments: EUROPEAN },
  { brands: ["Maximum Motorsports", "Roush", "Steeda"], fitments: MUSTANG },
  {
    brands: ["Anderson Composites", "BBK Performance", "BMR Suspension", "CORSA Performance"],
    fitments: MODERN_MUSCLE,
  },
  {
    brands: [
      "Auto Metal Direct",
      "Baer",
      "Dakota Digital",
      "Detroit Speed",
      "Hooker",
      "Hotchkis",
      "QA1",
      "Ridetech",
      "TMI Products",
      "Wilwood",
    ],
    fitments: CLASSIC_AMERICAN,
  },
  { brands: ["Bestop", "Rugged Ridge", "TeraFlex"], fitments: JEEP },
  {
    brands: ["Bushwacker", "FOX", "ICON Vehicle Dynamics", "Old Man Emu", "Rough Country"],
    fitments: OFF_ROAD,
  },
  { brands: ["aFe Power", "Borla", "Flowmaster", "MagnaFlow"], fitments: [...MODERN_MUSCLE, ...OFF_ROAD] },
  {
    brands: ["BC Racing", "Hawk Performance", "Mishimoto", "StopTech", "Whiteline"],
    fitments: [...JAPANESE, ...EUROPEAN, ...MODERN_MUSCLE],
  },
];

export const WHEEL_SIZES = ["15x7", "16x8", "17x9", "18x8.5", "18x9.5"];
export const STREET_TIRE_SIZES = ["205/50R15", "225/45R17", "255/40R17", "225/40R18", "265/35R18"];
export const TRUCK_TIRE_SIZES = ["265/70R17", "LT285/70R17", "LT275/70R18", "35x12.50R17"];
