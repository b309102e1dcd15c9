import { account } from './account';
import { calendar } from './calendar';
import { categories } from './categories';
import { common } from './common';
import { components } from './components';
import { dose } from './dose';
import { exportScreen } from './exportScreen';
import { formError } from './formError';
import { itemDetail } from './itemDetail';
import { itemEditor } from './itemEditor';
import { items } from './items';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { reminderCheck } from './reminderCheck';
import { report } from './report';
import { restock } from './restock';
import { settings } from './settings';
import { today } from './today';

export const en = {
  account,
  calendar,
  categories,
  common,
  components,
  dose,
  exportScreen,
  formError,
  itemDetail,
  itemEditor,
  items,
  notifications,
  onboarding,
  reminderCheck,
  report,
  restock,
  settings,
  today,
};
