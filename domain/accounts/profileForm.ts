import { z } from "zod";
import { optionalText } from "../values/text";
import { MAX_BIO } from "./profile";

export const profileFormSchema = z.object({ bio: optionalText(MAX_BIO) });
