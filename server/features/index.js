import { routes as accountRoutes } from './account/routes.js';
import { routes as blocksRoutes } from './blocks/routes.js';
import { jobs as chatJobs } from './chat/jobs.js';
import { routes as chatRoutes } from './chat/routes.js';
import { routes as citiesRoutes } from './cities/routes.js';
import { routes as connectionsRoutes } from './connections/routes.js';
import { routes as dealsRoutes } from './deals/routes.js';
import { routes as discoverRoutes } from './discover/routes.js';
import { routes as editorCitiesRoutes } from './editor-cities/routes.js';
import { routes as editorPlacesRoutes } from './editor-places/routes.js';
import { routes as followsRoutes } from './follows/routes.js';
import { routes as guidesRoutes } from './guides/routes.js';
import { routes as healthRoutes } from './health/routes.js';
import { jobs as mediaJobs } from './media/jobs.js';
import { routes as mediaRoutes } from './media/routes.js';
import { routes as membersRoutes } from './members/routes.js';
import { routes as moderationRoutes } from './moderation/routes.js';
import { routes as notificationSettingsRoutes } from './notification-settings/routes.js';
import { jobs as postcardsJobs } from './postcards/jobs.js';
import { routes as postcardsRoutes } from './postcards/routes.js';
import { jobs as pushJobs } from './push/jobs.js';
import { routes as quizRoutes } from './quiz/routes.js';
import { routes as reportsRoutes } from './reports/routes.js';
import { routes as savedPlacesRoutes } from './saved-places/routes.js';
import { jobs as selfiesJobs } from './selfies/jobs.js';
import { routes as selfiesRoutes } from './selfies/routes.js';
import { jobs as signInJobs } from './sign-in/jobs.js';
import { routes as signInRoutes } from './sign-in/routes.js';
import { jobs as staysJobs } from './stays/jobs.js';
import { routes as staysRoutes } from './stays/routes.js';
import { routes as tripsRoutes } from './trips/routes.js';

export const routes = [
  ...accountRoutes,
  ...blocksRoutes,
  ...chatRoutes,
  ...citiesRoutes,
  ...connectionsRoutes,
  ...dealsRoutes,
  ...discoverRoutes,
  ...editorCitiesRoutes,
  ...editorPlacesRoutes,
  ...followsRoutes,
  ...guidesRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...membersRoutes,
  ...moderationRoutes,
  ...notificationSettingsRoutes,
  ...postcardsRoutes,
  ...quizRoutes,
  ...reportsRoutes,
  ...savedPlacesRoutes,
  ...selfiesRoutes,
  ...signInRoutes,
  ...staysRoutes,
  ...tripsRoutes,
];

export const jobs = [
  ...chatJobs,
  ...mediaJobs,
  ...postcardsJobs,
  ...pushJobs,
  ...selfiesJobs,
  ...signInJobs,
  ...staysJobs,
];
