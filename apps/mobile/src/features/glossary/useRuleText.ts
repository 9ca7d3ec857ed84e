import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDependencies } from '../../platform/useDependencies';
import { RULE_TEXTS_FILE_NAME, type RuleText, type RuleTextByTermId } from './rule-text';

/** `data` is `null` if the app does not carry the provision of `termId`. */
export function useRuleText(termId: string): UseQueryResult<RuleText | null> {
  const { assets } = useDependencies();
  return useQuery({
    queryKey: ['ruleTexts'],
    queryFn: async (): Promise<RuleTextByTermId> =>
      JSON.parse(await assets.readText(`reference-data/${RULE_TEXTS_FILE_NAME}`)),
    select: (ruleTextByTermId) => ruleTextByTermId[termId] ?? null,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
