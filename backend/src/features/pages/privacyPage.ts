import { renderPage } from "./layout";

export const PRIVACY_PAGE = renderPage(
  "Unlatch privacy policy",
  `<p>Unlatch has no ads and no analytics, and sells no data.</p>
  <h2>What stays on your phone</h2>
  <p>Your location, your home zone, the apps you lock and the history of the lock are never sent to us.
  Two things are outside our control: showing the map fetches its tiles from Apple or Google, and an
  iPhone backup can include the home zone that iOS monitors for Unlatch.</p>
  <h2>What we store</h2>
  <ul>
    <li>Your email address and a hash of your password, or your Sign in with Apple identifier.</li>
    <li>Your display name, username, character, daily goal and time zone.</li>
    <li>When each session started and ended, its focus time, and the XP and achievements it earned.</li>
    <li>Your friendships, nudges and the people you block.</li>
    <li>Your purchases. Payment details stay with Apple or Google.</li>
    <li>A keyed hash of your phone number, if you choose to verify one.</li>
  </ul>
  <h2>Contacts</h2>
  <p>When you look for friends in your contacts, your phone sends hashes of their numbers and no names.
  We compare the hashes and keep none of them.</p>
  <h2>What others see</h2>
  <p>Friends see your level, streaks, weekly XP, the days you trained and whether you are training now.
  Anyone else sees only your display name, username and character.</p>
  <h2>Deleting your data</h2>
  <p>Delete your account in Settings or <a href="delete-account">on the web</a>. That removes everything
  listed above, except the store’s reference for each purchase. We keep that, linked to no one, so that
  you can restore the purchase and so that a refunded one stays refunded.</p>`,
);
