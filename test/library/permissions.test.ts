import { expect, test, vi } from "vitest";

import { createLibraryFixture, createVideos, ignoreChange } from "./libraryFixture";

test("checks the permission at launch without prompting or reading assets", async () => {
  const { library, mediaLibrary } = await createLibraryFixture({ permission: "undetermined" });
  expect(library.permissions.getState().video).toBe("undetermined");
  expect(mediaLibrary.requestPermission).not.toHaveBeenCalled();
  expect(mediaLibrary.listAssets).not.toHaveBeenCalled();
});

test("a request for one media type updates both", async () => {
  const { library } = await createLibraryFixture({ permission: "undetermined" });
  await library.requestPermission("video");
  expect(library.permissions.getState()).toEqual({ video: "granted", photo: "granted" });
});

test("a failed request leaves the permission as it was", async () => {
  const { library, mediaLibrary } = await createLibraryFixture({ permission: "undetermined" });
  mediaLibrary.requestPermission.mockRejectedValue(new Error("No activity"));
  await library.requestPermission("video");
  expect(library.permissions.getState().video).toBe("undetermined");
});

test("checks again on return to the foreground", async () => {
  const { library, phone, foreground } = await createLibraryFixture({ permission: "denied" });
  foreground.setState(false);
  phone.permission = "limited";
  foreground.setState(true);
  await vi.runAllTimersAsync();
  expect(library.permissions.getState().video).toBe("limited");
});

test("reads nothing once the permission is revoked", async () => {
  const { library, phone, mediaLibrary } = await createLibraryFixture();
  library.videos.getIndex().subscribe(ignoreChange);
  await vi.runAllTimersAsync();
  phone.permission = "denied";

  await library.refresh();

  expect(mediaLibrary.listAssets).toHaveBeenCalledOnce();
});

test("reloads the index after the access picker closes", async () => {
  const { library, phone, mediaLibrary } = await createLibraryFixture({ permission: "limited" });
  const index = library.videos.getIndex();
  index.subscribe(ignoreChange);
  await vi.runAllTimersAsync();
  mediaLibrary.presentAccessPicker.mockImplementation(async () => {
    phone.assets = createVideos(3);
  });

  await library.presentAccessPicker("video");

  expect(index.getState().assets).toHaveLength(3);
});
