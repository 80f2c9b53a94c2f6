import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMUNITY_NAME_PATTERN } from '../constants/forum';
import { useShowToast } from '../contexts/ToastContext';
import { parseRedditUrl } from '../services/forum/parseRedditUrl';
import { useLazyGetCommunityQuery } from '../store/forumApi';
import { getErrorKind } from '../store/queryError';
import { useFollowActions } from './useFollowActions';
import { useOpenLink } from './useOpenLink';

interface AddCommunityForm {
  input: string;
  /** The input without an `r/` prefix, or an empty string when it is a link. */
  name: string;
  isLink: boolean;
  isChecking: boolean;
  errorMessage: string | null;
  changeInput: (input: string) => void;
  submitInput: () => void;
}

const NAME_CHECK_TIMEOUT_MS = 3000;

/** Follows a typed name, or opens a pasted Reddit link. */
export function useAddCommunityForm(): AddCommunityForm {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const { followCommunity } = useFollowActions();
  const [fetchCommunity] = useLazyGetCommunityQuery();
  const [isChecking, setIsChecking] = useState(false);
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const name = input.trim().replace(/^\/?r\/([^/]*)\/?$/i, '$1');
  const isLink = parseRedditUrl(name) !== null;

  async function addCommunity(): Promise<void> {
    if (!COMMUNITY_NAME_PATTERN.test(name)) return setErrorMessage(t('addCommunity.invalidName'));

    // Only a definite refusal rejects the name, so that the list stays editable offline.
    setIsChecking(true);
    const request = fetchCommunity(name.toLowerCase(), true);
    const timeoutTimer = setTimeout(() => request.abort(), NAME_CHECK_TIMEOUT_MS);
    const { data, error } = await request;
    clearTimeout(timeoutTimer);
    setIsChecking(false);
    if (getErrorKind(error) === 'unavailable')
      return setErrorMessage(t('errors.unavailable.title'));

    const displayName = data?.displayName ?? name;
    if (!followCommunity(displayName)) return;
    showToast(t('addCommunity.followed', { name: displayName }));
    setInput((currentInput) => (currentInput === input ? '' : currentInput));
  }

  return {
    input,
    name: isLink ? '' : name,
    isLink,
    isChecking,
    errorMessage,
    changeInput(nextInput) {
      setInput(nextInput);
      setErrorMessage(null);
    },
    submitInput: () => (isLink ? openLink(name) : void addCommunity()),
  };
}
