import type { BuilderId } from "./builders";
import type { VehicleId } from "./vehicles";

/** A null `body` is a removed comment. */
export type DemoComment = [author: BuilderId, ageInDays: number, body: string | null];

/** Each vehicle's threads. Within a thread, each comment replies to the previous one. */
export const COMMENT_THREADS: Partial<Record<VehicleId, DemoComment[][]>> = {
  "maya-wrx": [
    [
      ["marcus", 31, "Chassis before power. I wish half my students did it in this order."],
      ["maya", 30.8, "One session on the stock pads was all the convincing I needed."],
    ],
    [["cole", 12, null]],
    [
      [
        "sam",
        6.2,
        "How is it on the pass with snow tires? Mine is still at stock height because I am scared of plowing.",
      ],
      ["maya", 6.1, "I raise it half an inch every November. It only drags in the unplowed lots."],
      ["sam", 5.9, "Well, there goes my last excuse."],
    ],
    [["theo", 0.4, "What are your intake temps doing by the third lap? I would love to see a log."]],
    [["priya", 0.01, "This is far too clean for a Subaru. Bring it to rallycross and we will fix that."]],
  ],
  "maya-miata": [
    [
      ["ingrid", 17, "Four different tires! Were any two at least the same size?"],
      ["maya", 16.9, "Two were. They were on opposite corners."],
    ],
    [["marcus", 3.4, "Get a real alignment before you buy anything else. It will feel like a new car."]],
  ],
  "maya-land-cruiser": [
    [
      ["cole", 22, "Can you sleep flat in the back, or did you have to build a platform?"],
      ["maya", 21.7, "Platform. There is a step behind the seats, exactly where a hip goes."],
    ],
  ],
  "kenji-supra": [
    [
      ["walt", 27, "Not my era, but a man who boxes and labels his original parts is all right by me."],
      ["kenji", 26.5, "Every bolt, bagged. My dad would disown me otherwise."],
    ],
    [
      ["maya", 1.2, "How late does the single come on? I keep hearing they are no fun in traffic."],
      ["kenji", 0.12, "Nothing below 3,500, everything by 4,200. In traffic it is a very loud Camry."],
    ],
    [["theo", 0.3, "Stock bottom end, still. I think about this every time I change my rod bearings."]],
  ],
  "kenji-gr-supra": [
    [
      ["theo", 9, "Nice BMW."],
      ["kenji", 8.9, "Thanks. It is the only one you know that does not leak."],
    ],
  ],
  "walt-charger": [
    [
      ["rosa", 14, "Twenty-two years in a barn and the trunk floor survived?"],
      ["walt", 13.6, "It did not. I could have used a welder like you that winter."],
    ],
    [["marcus", 0.5, "A Charger that stops. Now I have seen everything."]],
  ],
  "walt-thunderbird": [[["ingrid", 40, "The best kind of upgrade is the kind nobody can find. Lovely car."]]],
  "ingrid-911": [
    [
      ["sam", 11, "What does it weigh these days?"],
      [
        "ingrid",
        10.8,
        "2,190 with half a tank. The radio was the last thing to go, and I could never hear it anyway.",
      ],
    ],
    [["kenji", 0.7, "Heard you go by on the Crest on Sunday, about a minute before I saw you."]],
  ],
  "ingrid-beetle": [[["rosa", 19, "Grandparents' cars club. Never sell it."]]],
  "dani-wrangler": [
    [
      ["cole", 8, "Happy with the gears on the highway? I am about to do mine."],
      ["dani", 7.8, "It finds eighth again. Should have done it the same week as the tires."],
    ],
    [["priya", 0.9, "Save me the passenger seat for Moab."]],
  ],
  "dani-bronco": [[["rosa", 25, "They are all supposed to stay stock."]]],
  "marcus-mustang": [
    [
      ["priya", 5, "How many days do you get out of a set now that you can rotate them?"],
      ["marcus", 4.7, "Eight, if I flip them on the wheel halfway. It was four."],
    ],
    [["walt", 0.6, "Sixty days on a stock long block. Somebody changes his oil."]],
  ],
  "rosa-c10": [
    [
      ["maya", 15, "Please tell me there is a story behind the dent in the tailgate."],
      ["rosa", 14.5, "A bull named Senator, 1981. The bull was fine."],
    ],
    [["walt", 0.25, "Those engine mounts are the nicest welds I have seen in forty years."]],
  ],
  "theo-335i": [
    [
      ["kenji", 10, "Do the kids know?"],
      ["theo", 9.8, "The four-year-old asks for the whoosh."],
    ],
  ],
  "priya-wrx": [
    [
      ["maya", 3, "Third bumper already? Are you buying them by the pallet?"],
      ["priya", 2.8, "The junkyard calls me when one comes in."],
    ],
    [["dani", 0.45, "This thing sees more dirt than most of the Jeeps I know."]],
  ],
  "cole-gladiator": [
    [
      ["dani", 4, "Ninety nights. Does the tent still close without a fight?"],
      ["cole", 3.5, "Only if the pillows ride in the cab."],
    ],
  ],
  "sam-911": [
    [["ingrid", 0.8, "Thank you for keeping the mechanical injection. Nothing else sounds like it."]],
  ],
};
