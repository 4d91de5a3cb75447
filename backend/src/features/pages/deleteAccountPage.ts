import { renderPage } from "./layout";

const SUBMIT_SCRIPT = `
  const form = document.querySelector("form");
  const statusLine = document.querySelector("[role=status]");

  async function sendRequest(path, options) {
    const response = await fetch(path, options);
    if (!response.ok) throw new Error((await response.json()).message);
    return response;
  }

  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    try {
      const login = await sendRequest("auth/login", {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ email: form.email.value, password: form.password.value }),
      });
      const { token } = await login.json();
      await sendRequest("me", { method: "DELETE", headers: { Authorization: "Bearer " + token } });
      form.hidden = true;
      statusLine.textContent = "Your account has been deleted.";
    } catch (error) {
      statusLine.textContent = error.message;
    }
  });`;

/** Google Play requires a way to delete an account without the app. */
export const DELETE_ACCOUNT_PAGE = renderPage(
  "Delete your Unlatch account",
  `<p>This deletes your sessions, XP, achievements and friendships for good. If you sign in with Apple,
  use Profile → Settings → Delete account in the app.</p>
  <form method="post">
    <label>Email <input name="email" type="email" autocomplete="username" required></label>
    <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
    <label><input type="checkbox" required> I understand that this can’t be undone</label>
    <button>Delete my account</button>
  </form>
  <p role="status"></p>
  <script type="module">${SUBMIT_SCRIPT}</script>`,
);
