const PHRASE = String.raw`(?:hi|hello|hey|good (?:morning|afternoon|evening)|(?:many )?thanks|thank you|thx|cheers|ok(?:ay)?|got it|great|perfect|cool|nice|awesome|(?:good)?bye|how are you|who are you|what can you do|that help(?:s|ed)|hallo|danke|hola|gracias|bonjour|merci|你好|谢谢)(?: (?:there|ibid|again|a lot|(?:so|very) much))?`;
const SEPARATOR = String.raw`[^\p{L}\p{N}]*`;
const SMALL_TALK = new RegExp(`^${SEPARATOR}(?:${PHRASE}${SEPARATOR}){1,4}$`, 'iu');

/** True for a message that only greets, thanks or acknowledges, so that no file can answer it. */
export function isSmallTalk(message: string): boolean {
  return SMALL_TALK.test(message);
}
