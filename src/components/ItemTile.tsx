import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Package2 from 'lucide-react-native/icons/package-2';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Pipette from 'lucide-react-native/icons/pipette';
import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactElement } from 'react';

import type { PaletteColor, Unit } from '../domain/item';
import { IconTile } from './IconTile';

const UNIT_ICONS: Record<Unit, LucideIcon> = {
  tablet: Tablets,
  capsule: Pill,
  ml: Droplet,
  drop: Pipette,
  sachet: Package2,
  other: PillBottle,
};

interface ItemTileProps {
  unit: Unit;
  color: PaletteColor;
  size?: number;
}

export function ItemTile({ unit, color, size }: ItemTileProps): ReactElement {
  return <IconTile icon={UNIT_ICONS[unit]} tone={color} size={size} />;
}
