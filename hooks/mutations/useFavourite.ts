import { LIMITS } from '@/domain/limits';
import { t } from '@/i18n';
import { usePreferences } from '../session/useDealer';
import { useAnnounce } from '../device/useAnnounce';
import { usePreferenceSaver } from './usePreferenceSaver';

export function useFavourite(symbol: string) {
  const { favourites } = usePreferences();
  const save = usePreferenceSaver();
  const announce = useAnnounce();
  const isFavourite = favourites.includes(symbol);

  function toggle() {
    if (isFavourite) save({ favourites: favourites.filter((other) => other !== symbol) });
    else if (favourites.length < LIMITS.favourites) save({ favourites: [...favourites, symbol] });
    else
      announce(
        'error',
        t('quotes.tooManyFavourites', { limit: String(LIMITS.favourites) }),
        t('quotes.tooManyFavouritesHint'),
      );
  }

  return { isFavourite, toggle };
}
