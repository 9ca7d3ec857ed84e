import { defineString } from 'firebase-functions/params';

export const campusUrl = defineString('CAMPUS_URL', {
  description: "The base URL of the school's Moodle.",
});

export const campusEmailDomain = defineString('CAMPUS_EMAIL_DOMAIN', {
  description: 'The domain of the email-style identifier of a student account.',
});

export const trafficFeedUrl = defineString('TRAFFIC_FEED_URL', {
  description: 'A readsb-compatible point query with {lat}, {lon} and {radius} in nautical miles.',
  default: 'https://api.adsb.lol/v2/point/{lat}/{lon}/{radius}',
});

export const trafficContact = defineString('TRAFFIC_CONTACT', {
  description: "A URL or email address at which the traffic feed's operator can reach the school.",
});
