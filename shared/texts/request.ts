import { phrases, type Phrase } from '../phrase';
import type { Category, Outcome } from '../rules/request';
import type { Status } from '../rules/status';
import type { VehicleType } from '../rules/vehicle';

export const statusNames = phrases({
  requested: { en: 'Requested', mr: 'विनंती केली', hi: 'अनुरोध भेजा' },
  assigned: { en: 'Assigned', mr: 'मेकॅनिक नेमला', hi: 'मैकेनिक तय' },
  en_route: { en: 'En route', mr: 'वाटेत', hi: 'रास्ते में' },
  arrived: { en: 'Arrived', mr: 'पोहोचले', hi: 'पहुँच गए' },
  in_progress: { en: 'Working', mr: 'काम सुरू', hi: 'काम जारी' },
  completed: { en: 'Completed', mr: 'पूर्ण', hi: 'पूरा' },
  cancelled: { en: 'Cancelled', mr: 'रद्द', hi: 'रद्द' },
  expired: { en: 'Expired', mr: 'मुदत संपली', hi: 'समय समाप्त' },
}) satisfies Record<Status, Phrase>;

export const categoryNames = phrases({
  flat_tyre: { en: 'Flat tyre', mr: 'टायर पंक्चर', hi: 'टायर पंक्चर' },
  battery: { en: 'Battery', mr: 'बॅटरी', hi: 'बैटरी' },
  engine: { en: 'Engine', mr: 'इंजिन', hi: 'इंजन' },
  other: { en: 'Other', mr: 'इतर', hi: 'अन्य' },
}) satisfies Record<Category, Phrase>;

export const outcomeNames = phrases({
  fixed: { en: 'Fixed', mr: 'दुरुस्त झाले', hi: 'ठीक हो गया' },
  needs_tow: { en: 'Needs a tow', mr: 'टोइंगची गरज', hi: 'टोइंग की ज़रूरत' },
  not_fixed: { en: 'Not fixed', mr: 'दुरुस्त झाले नाही', hi: 'ठीक नहीं हुआ' },
  customer_absent: { en: 'Customer not there', mr: 'ग्राहक जागेवर नव्हते', hi: 'ग्राहक मौके पर नहीं थे' },
}) satisfies Record<Outcome, Phrase>;

export const vehicleTypeNames = phrases({
  bike: { en: 'Bike', mr: 'दुचाकी', hi: 'बाइक' },
  car: { en: 'Car', mr: 'कार', hi: 'कार' },
}) satisfies Record<VehicleType, Phrase>;
