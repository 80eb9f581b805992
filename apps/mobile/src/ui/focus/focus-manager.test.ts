import { createStore } from "jotai";
import { FocusManager } from "./focus-manager";

jest.useFakeTimers();

function createScreen() {
  const manager = new FocusManager(createStore());
  let focusedName = null;
  function addControl(name, priority) {
    const target = {
      priority,
      lastUse: 0,
      requestFocus() {
        focusedName = name;
        manager.recordFocus(target);
      },
    };
    const remove = manager.addTarget(target);
    jest.runAllTimers();
    return { target, remove };
  }
  function moveFocusTo({ target }) {
    target.requestFocus();
    manager.confirmFocus();
  }
  function getFocusedName() {
    jest.runAllTimers();
    return focusedName;
  }
  return { addControl, moveFocusTo, getFocusedName };
}

test("content that loads takes the focus from Back", () => {
  const { addControl, getFocusedName } = createScreen();
  addControl("Back", "low");

  addControl("Play", "high");

  expect(getFocusedName()).toBe("Play");
});

test("content that loads leaves the focus where the viewer put it", () => {
  const { addControl, moveFocusTo, getFocusedName } = createScreen();
  moveFocusTo(addControl("Back", "low"));

  addControl("Play", "preferred");

  expect(getFocusedName()).toBe("Back");
});

test("focus returns to the previously used control when the focused one leaves", () => {
  const { addControl, moveFocusTo, getFocusedName } = createScreen();
  addControl("Play", "preferred");
  moveFocusTo(addControl("Second song", "normal"));
  const thirdSong = addControl("Third song", "normal");
  moveFocusTo(thirdSong);

  thirdSong.remove();

  expect(getFocusedName()).toBe("Second song");
});
