import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the file without whitespace between XML elements. */
function readProjectFile(relativePath) {
  return readFileSync(
    path.join(__dirname, '../../../..', relativePath),
    'utf8',
  ).replace(/>\s+</g, '><');
}

describe('the iOS project', () => {
  it('requests only the TAG format, because the App Store rejects NDEF', () => {
    expect(readProjectFile('ios/Hasp/Hasp.entitlements')).toContain(
      '<key>com.apple.developer.nfc.readersession.formats</key><array><string>TAG</string></array>',
    );
  });

  it('signs debug and release builds with the entitlements', () => {
    const project = readProjectFile('ios/Hasp.xcodeproj/project.pbxproj');

    expect(
      project.match(/CODE_SIGN_ENTITLEMENTS = Hasp\/Hasp\.entitlements;/g),
    ).toHaveLength(2);
  });

  it('has a usage description for NFC', () => {
    expect(readProjectFile('ios/Hasp/Info.plist')).toMatch(
      /<key>NFCReaderUsageDescription<\/key><string>[^<]+</,
    );
  });

  it('selects the NDEF application of Type 4 tags', () => {
    expect(readProjectFile('ios/Hasp/Info.plist')).toContain(
      'select-identifiers</key><array><string>D2760000850101</string>',
    );
  });
});

describe('the Android project', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('opens the running activity for a text record', () => {
    expect(manifest).toContain('android:launchMode="singleTask"');
    expect(manifest).toMatch(
      /NDEF_DISCOVERED" \/><category [^>]*DEFAULT" \/><data android:mimeType="text\/plain"/,
    );
  });

  it('installs on phones without NFC', () => {
    expect(manifest).toContain(
      'android:name="android.hardware.nfc" android:required="false"',
    );
  });
});
