import { LIMITS } from '@/domain/limits';
import { t } from '@/i18n';
import { usePreferences } from '../session/useDealer';
import { useAnnounce } from '../device/useAnnounce';
import { useServices } from '../session/useServices';
import { usePreferenceSaver } from './usePreferenceSaver';

export function useFavourite(symbol: string) {
  const { favourites } = usePreferences();
  const { database } = useServices();
  const save = usePreferenceSaver();
  const announce = useAnnounce();
  const isFavourite = favourites.includes(symbol);

  function toggle() {
    const next = isFavourite
      ? favourites.filter((other) => other !== symbol)
      : [...favourites, symbol];
    if (next.length <= LIMITS.favourites)
      save({ favourites: next }, (uid) => database.saveFavourite(uid, symbol, !isFavourite));
    else
      announce(
        'error',
        t('quotes.tooManyFavourites', { limit: String(LIMITS.favourites) }),
        t('quotes.tooManyFavouritesHint'),
      );
  }

  return { isFavourite, toggle };
}
