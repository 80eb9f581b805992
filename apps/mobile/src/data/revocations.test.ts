import { http, HttpResponse } from "msw";
import { createFakePlatform } from "../../test/fake-platform";
import { MEMBER, SERVER_INFO, SERVER_URL, TOKEN } from "../../test/fixtures";
import { mockServer } from "../../test/mock-server";
import { startRevocationRetries } from "./revocations";
import { createSessionStore } from "./saved-servers";
import { forgetServerAtom, saveLoginAtom, saveServerAtom, signOutAtom } from "./session";
import { waitFor } from "@testing-library/react-native";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: async () => true } }));

async function signOutOffline() {
  const platform = createFakePlatform();
  const store = createSessionStore(platform);
  store.set(saveServerAtom, SERVER_URL, SERVER_INFO);
  store.set(saveLoginAtom, SERVER_INFO.id, { token: TOKEN, user: MEMBER });
  mockServer.use(http.all(`${SERVER_URL}/*`, () => HttpResponse.error()));
  await store.set(signOutAtom, { serverId: SERVER_INFO.id, accountId: MEMBER.id });
  store.set(forgetServerAtom, SERVER_INFO.id);
  mockServer.resetHandlers();
  return platform;
}

test("a sign-out without the server is sent after a restart, although the server was forgotten", async () => {
  const platform = await signOutOffline();
  const authorizations = [];
  mockServer.use(
    http.post(`${SERVER_URL}/api/auth/logout`, ({ request }) => {
      authorizations.push(request.headers.get("authorization"));
    }),
  );

  const stopRetries = startRevocationRetries(createSessionStore(platform));
  await waitFor(() => expect(platform.secureStorage.listKeys()).toEqual([])).finally(stopRetries);

  expect(authorizations).toEqual([`Bearer ${TOKEN}`]);
});

test("a token that waits for its revocation is in secure storage alone", async () => {
  const { secureStorage, durableStorage } = await signOutOffline();

  const listValues = (storage) => storage.listKeys().map(storage.getItem);
  expect(listValues(secureStorage)).toEqual([TOKEN]);
  expect(listValues(durableStorage).join()).not.toContain(TOKEN);
});
