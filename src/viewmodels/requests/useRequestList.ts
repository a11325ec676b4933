import { useState } from 'react';
import { readsAll } from '@models/access/reads';
import { searchableText, searchFor } from '@models/core/words';
import { requestQueries } from '@models/requests/queries';
import { usePagedQuery } from '../core/usePagedQuery';
import { useQuery } from '../core/useRecords';
import { useMember } from '../core/useWorkspace';

export const requestViews = ['requests', 'myRequests', 'allRequests'] as const;
export type RequestView = (typeof requestViews)[number];

export const useUndecidedRequests = () =>
  useQuery(
    readsAll(useMember().actor, 'requests') ? requestQueries.undecided() : null,
  );

export function useRequestList(view: RequestView) {
  const { actor } = useMember();
  const [text, setText] = useState('');
  const queries = {
    requests: requestQueries.undecided(),
    myRequests: requestQueries.madeBy(actor.id),
    allRequests: requestQueries.latest(),
  };
  const pages = usePagedQuery(queries[view]);
  const wanted = searchFor(text);
  const requests = text
    ? pages.records.filter(
        ({ title, assetTag, assetName, locationName, progress }) =>
          wanted(
            searchableText(
              title,
              assetTag,
              assetName,
              locationName,
              progress?.number ?? null,
            ),
          ),
      )
    : pages.records;
  return { ...pages, requests, search: { value: text, onChange: setText } };
}
