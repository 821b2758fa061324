const { execFile } = require("node:child_process");
const { promisify } = require("node:util");

/** Compiles global.css for `platform` as NativeWind's Metro plugin does, into a variable that the workers inherit. */
async function compileCss(platform, rootDirectory) {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"],
        { cwd: rootDirectory, env: { ...process.env, NATIVEWIND_OS: platform } },
    );
    Object.assign(process.env, { [`${platform.toUpperCase()}_CSS`]: stdout });
}

module.exports = ({ rootDir }) => Promise.all([compileCss("ios", rootDir), compileCss("android", rootDir)]);
