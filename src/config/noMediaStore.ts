/** What the build hands the app when its settings say `"mediaStore": "none"`. */
export default null;
