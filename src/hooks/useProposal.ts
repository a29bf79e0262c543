import { useEffect, useMemo, useState } from 'react'
import { searchProposal, type Proposal, type ProposalRequest } from '@/utils/balance/proposal'

/**
 * Returns the most recently completed proposal. Most searches complete in their first slice, during
 * the render. A longer one continues in timers, and until it completes the result is null or
 * belongs to an earlier request. `request` must be memoized; null starts no search.
 */
export function useProposal(request: ProposalRequest | null): Proposal | null {
  const run = useMemo(() => {
    if (!request) return null
    const search = searchProposal(request)
    return { search, firstSlice: search.next() }
  }, [request])
  const immediateProposal = run?.firstSlice.done ? run.firstSlice.value : null

  const [proposal, setProposal] = useState(immediateProposal)
  if (immediateProposal && proposal?.request !== request) setProposal(immediateProposal)

  const pendingSearch = proposal?.request === request ? null : run?.search
  useEffect(() => {
    if (!pendingSearch) return
    const runSlice = (): void => {
      const slice = pendingSearch.next()
      if (slice.done) setProposal(slice.value)
      else timer = setTimeout(runSlice)
    }
    let timer = setTimeout(runSlice)
    return () => clearTimeout(timer)
  }, [pendingSearch])

  return proposal
}
