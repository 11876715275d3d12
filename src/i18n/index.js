import {
  errorMessages,
  validationMessages,
} from '@firmpost/common/messages/index';
import {createInstance} from 'i18next';
import aliases from './en/aliases.json';
import app from './en/app.json';
import auth from './en/auth.json';
import booking from './en/booking.json';
import business from './en/business.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import compose from './en/compose.json';
import contact from './en/contact.json';
import domains from './en/domains.json';
import followUps from './en/followUps.json';
import mail from './en/mail.json';
import notifications from './en/notifications.json';
import offline from './en/offline.json';
import onboarding from './en/onboarding.json';
import outOfOffice from './en/outOfOffice.json';
import settings from './en/settings.json';
import signatures from './en/signatures.json';
import spam from './en/spam.json';
import team from './en/team.json';
import templates from './en/templates.json';
import website from './en/website.json';

const translation = {
  aliases,
  app,
  auth,
  booking,
  business,
  calendar,
  common,
  compose,
  contact,
  domains,
  errors: errorMessages,
  followUps,
  mail,
  notifications,
  offline,
  onboarding,
  outOfOffice,
  settings,
  signatures,
  spam,
  team,
  templates,
  validation: validationMessages,
  website,
};

const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then applies the English rule, so another language needs a polyfill.
i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation}},
  interpolation: {escapeValue: false},
});

export default i18n;
