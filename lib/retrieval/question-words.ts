import { tokenizeText } from '@/lib/indexing/tokenize';

/** Words that frame a question without naming its subject. */
const GENERIC_STEMS = new Set(
  tokenizeText(`able according actually again against although always another anyone anything aren
    back because between both bring come currently d describe didn different discuss document doesn
    don down during each either else even ever every exactly example explain few file find get give
    go got happen however indicate isn keep kind know less let like ll long m make mean mention mine
    more most need never now off often ok okay only other over own per please put re really
    regarding respectively said same say several since someone something sort specify still stuff
    summarize supposed take talk tell thing think though through told type under until upon usually
    ve via want way well within without won yes`),
);

// Chinese has no spaces, so its question words and particles are removed before pairs are formed.
const CHINESE_FUNCTION_WORDS =
  /为什么|什么时候|什么|怎么样|怎么|怎样|如何|多少|哪[里些个一种儿]?|是否|[谁吗呢的了是在]/g;

export function tokenizeQuestion(question: string): string[] {
  return tokenizeText(question.replace(CHINESE_FUNCTION_WORDS, ' '));
}

export function isGenericStem(stem: string): boolean {
  return GENERIC_STEMS.has(stem);
}
