import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';

import {BRAND_COLORS} from '../theme/colors';
import {SIZES} from '../theme/sizes';

/** Pull to refresh above the gradient. The spinner shows until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={BRAND_COLORS.white}
        progressViewOffset={SIZES.cardRadius}
      />
    )
  );
}
