import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
}

/** An icon on a rounded square in the soft accent. */
export function IconTile({icon, size = 40}: IconTileProps): ReactElement {
  return (
    <View
      style={[
        useStyles().tile,
        {width: size, height: size, borderRadius: size * 0.3},
      ]}>
      <Icon name={icon} size={size / 2} color="accentText" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
}));
