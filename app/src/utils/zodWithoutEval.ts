import {config} from 'zod';

// The page's Content-Security-Policy forbids eval. zod reads this as each schema
// is declared, so the entry file imports it before anything else.
config({jitless: true});
