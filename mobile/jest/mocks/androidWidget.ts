// Models the launcher behind react-native-android-widget. The library's JavaScript is the real one.
import { AppRegistry, NativeModules } from 'react-native';

type WidgetTask = (data: object) => Promise<void>;

let runWidgetTask: WidgetTask;

class Launcher {
  /** The height of every widget, in dp. */
  height = 300;
  drawings = new Map<string, { light: object; dark: object }>();

  resetState() {
    Object.assign(this, new Launcher());
  }

  emitAction(widgetAction: string, clickAction?: string, clickActionData: object = {}) {
    return runWidgetTask({
      widgetAction,
      clickAction,
      clickActionData: JSON.stringify(clickActionData),
    });
  }
}

export const launcher = new Launcher();

export function loadAndroidWidget() {
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, height: launcher.height }],
    drawWidgetById: (drawing: never, widgetName: string) =>
      launcher.drawings.set(widgetName, drawing),
  };
  AppRegistry.registerHeadlessTask = (_name, getTask) => void (runWidgetTask = getTask());
  return jest.requireActual('react-native-android-widget');
}
