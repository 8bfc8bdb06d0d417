import { openShop, SHOP_ADMIN } from '../local/shop';
import { describeSiteApi } from './siteApiContract';

describeSiteApi('local devices in the lab', async () => {
  const { api, run } = await openShop();
  return { api, signIn: SHOP_ADMIN, settle: run };
});
