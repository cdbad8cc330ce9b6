import { noContent } from '@halewise/core/contracts/fields';
import { pageOf, type Page } from '@halewise/core/contracts/page';
import {
  correction,
  ingredientName,
  interactionRow,
  type Correction,
  type IngredientPair,
  type InteractionInput,
  type InteractionRow,
  type SectionParams,
} from '@halewise/core/drugs/editor';
import { byCursor } from './api';
import { drugPath, drugsApi } from './drugs';

const pairPage = pageOf(interactionRow);
const ingredientPage = pageOf(ingredientName);
const correctionPage = pageOf(correction);

const correctionPath = ({ id, section }: SectionParams): string => `${drugPath(id)}/corrections/${section}`;

/** The server matches the start of a name, so a search for "insulin" also finds "insulin glargine". */
function exactPair(rows: InteractionRow[], { drugA, drugB }: IngredientPair): InteractionRow | null {
  const names = [drugA, drugB];
  return rows.find((row) => names.includes(row.drugA) && names.includes(row.drugB)) ?? null;
}

const drugEditorApi = drugsApi.enhanceEndpoints({ addTagTypes: ['Pairs'] }).injectEndpoints({
  endpoints: (build) => ({
    pairs: build.infiniteQuery<Page<InteractionRow>, { q: string; other: string }, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/interactions',
        params: { ...queryArg, cursor },
        answer: pairPage,
      }),
      providesTags: ['Pairs'],
    }),
    pair: build.query<InteractionRow | null, IngredientPair>({
      query: (pair) => ({
        url: '/interactions',
        params: { q: pair.drugA, other: pair.drugB },
        answer: pairPage.transform(({ items }) => exactPair(items, pair)),
      }),
      // A form takes its values once, so it must never start from an earlier answer.
      keepUnusedDataFor: 0,
    }),
    savePair: build.mutation<InteractionRow, InteractionInput>({
      query: (data) => ({ method: 'PUT', url: '/interactions', data, answer: interactionRow }),
      invalidatesTags: ['Pairs'],
    }),
    removePair: build.mutation<void, IngredientPair>({
      query: ({ drugA, drugB }) => ({
        method: 'DELETE',
        url: '/interactions',
        params: { drugA, drugB },
        answer: noContent,
      }),
      invalidatesTags: ['Pairs'],
    }),
    ingredients: build.query<Page<{ name: string }>, string>({
      query: (q) => ({ url: '/ingredients', params: { q }, answer: ingredientPage }),
    }),
    corrections: build.query<Page<Correction>, string>({
      query: (id) => ({ url: `${drugPath(id)}/corrections`, answer: correctionPage }),
      providesTags: ['DrugText'],
    }),
    correctSection: build.mutation<Correction, SectionParams & { text: string }>({
      query: ({ text, ...params }) => ({
        method: 'PUT',
        url: correctionPath(params),
        data: { text },
        answer: correction,
      }),
      invalidatesTags: ['DrugText'],
    }),
    withdrawCorrection: build.mutation<void, SectionParams>({
      query: (params) => ({ method: 'DELETE', url: correctionPath(params), answer: noContent }),
      invalidatesTags: ['DrugText'],
    }),
  }),
});

export const {
  usePairsInfiniteQuery,
  usePairQuery,
  useLazyPairQuery,
  useSavePairMutation,
  useRemovePairMutation,
  useIngredientsQuery,
  useCorrectionsQuery,
  useCorrectSectionMutation,
  useWithdrawCorrectionMutation,
} = drugEditorApi;
