// Stands in for the native side of Capacitor's bridge, so that the built app takes its phone paths.
import { AppStore, rejection } from './app-store.ts';

/** Runs in the page before the app. */
function bridge({ platform, methods }) {
  if (platform === 'android') window.androidBridge = {};
  else window.webkit = { messageHandlers: { bridge: {} } };
  const listeners = [];
  window.emitNative = (...event) =>
    listeners.filter(({ key }) => key === event.join()).forEach(({ callback }) => callback({}));
  window.Capacitor = {
    PluginHeaders: Object.entries(methods).map(([name, names]) => ({
      name,
      methods: [
        ...names.map((name) => ({ name, rtype: 'promise' })),
        { name: 'addListener', rtype: 'callback' },
      ],
    })),
    convertFileSrc: (uri) => `${location.origin}/_capacitor_file_${uri.replace(/^\w+:\/\//, '')}`,
    nativeCallback: (plugin, _, { eventName }, callback) =>
      String(listeners.push({ key: `${plugin},${eventName}`, callback })),
    async nativePromise(...call) {
      const { result, error } = await window.callNative(...call);
      if (error) throw Object.assign(new Error(error.message), { code: error.code });
      return result;
    },
  };
}

export class Phone {
  platform;
  page;
  files = new Map();
  preferences = new Map();
  calls = [];
  /** What the next picker or camera gives: files, or an error. */
  chosen = [];
  store = new AppStore(this);

  constructor(platform) {
    this.platform = platform;
  }

  plugins() {
    const key = ({ directory, path }) => `/${directory}/${path}`;
    const missing = () => rejection('The file does not exist.', 'OS-PLUG-FILE-0008');
    const existing = (file) => {
      if (!this.files.has(key(file))) throw missing();
      return this.files.get(key(file));
    };
    const decoded = ({ data }) => {
      if (typeof data !== 'string') throw rejection('Invalid parameters.', 'OS-PLUG-FILE-0005');
      return Buffer.from(data, 'base64');
    };
    const picked = () => {
      if (this.chosen instanceof Error) throw this.chosen;
      return this.chosen.map(({ name, buffer }) => {
        const path = `/picked/${this.files.size}`;
        this.files.set(path, buffer);
        return {
          name,
          size: buffer.length,
          path: `content://${path}`,
          webPath: `/_capacitor_file_${path}`,
        };
      });
    };
    const accepting = (...names) => Object.fromEntries(names.map((name) => [name, () => {}]));
    const storeMethods = [
      'getProducts',
      'purchaseProduct',
      'getPurchases',
      'restorePurchases',
      'acknowledgePurchase',
    ];
    return {
      Filesystem: {
        writeFile: (file) => void this.files.set(key(file), decoded(file)),
        appendFile: (file) =>
          void this.files.set(key(file), Buffer.concat([existing(file), decoded(file)])),
        stat: (file) => ({ size: existing(file).length, uri: `file://${key(file)}` }),
        deleteFile: (file) => void (existing(file) && this.files.delete(key(file))),
        readdir: (folder) => {
          const inside = [...this.files].filter(([path]) => path.startsWith(`${key(folder)}/`));
          if (inside.length === 0) throw missing();
          return {
            files: inside.map(([path, { length }]) => ({
              name: path.split('/').at(-1),
              size: length,
              mtime: 0,
            })),
          };
        },
      },
      Preferences: {
        get: ({ key }) => ({ value: this.preferences.get(key) ?? null }),
        set: ({ key, value }) => void this.preferences.set(key, value),
      },
      FilePicker: { pickFiles: () => ({ files: picked() }) },
      Camera: { takePhoto: () => picked()[0], chooseFromGallery: () => ({ results: picked() }) },
      NativePurchases: Object.fromEntries(
        storeMethods.map((name) => [name, (options) => this.store[name](options)]),
      ),
      App: accepting('minimizeApp'),
      StatusBar: accepting('hide', 'show'),
      KeepAwake: accepting('keepAwake', 'allowSleep'),
      NativeSettings: accepting('open'),
    };
  }

  async attach(page) {
    this.page = page;
    const plugins = this.plugins();
    await page.exposeFunction('callNative', async (plugin, method, options) => {
      this.calls.push({ name: `${plugin}.${method}`, options });
      try {
        return { result: await plugins[plugin][method](options) };
      } catch ({ message, code }) {
        return { error: { message, code } };
      }
    });
    await page.route('**/_capacitor_file_/**', (route) => {
      const body = this.files.get(route.request().url().split('_capacitor_file_')[1]);
      return route.fulfill(body ? { body } : { status: 404 });
    });
    const methods = Object.fromEntries(
      Object.entries(plugins).map(([name, all]) => [name, Object.keys(all)]),
    );
    await page.addInitScript(bridge, { platform: this.platform, methods });
  }

  emit(plugin, event) {
    return this.page.evaluate((event) => window.emitNative(...event), [plugin, event]);
  }

  /** A phone app's own files load without a network, so only the report of it changes. */
  setOnline(value) {
    return this.page.evaluate((value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      dispatchEvent(new Event(value ? 'online' : 'offline'));
    }, value);
  }

  called(name) {
    return this.calls.filter((call) => call.name === name).map(({ options }) => options);
  }
}
