import type { LibraryLines } from '../kinds';

export const FRAMEWORKS: LibraryLines = {
  framework: `
Flutter | io.flutter libflutter.so
Flutter > official plugins | io.flutter.plugins dev.flutter
Flutter > FlutterFire | io.flutter.plugins.firebase
Flutter > Plus plugins | dev.fluttercommunity
Flutter > sqflite | com.tekartik.sqflite
Flutter > Baseflow plugins | com.baseflow
Flutter > InAppWebView | com.pichillilorenzo.flutter_inappwebview com.pichillilorenzo.flutter_inappwebview_android
Flutter > local notifications | com.dexterous.flutterlocalnotifications
Flutter > awesome_notifications | me.carda.awesome_notifications
Flutter > secure storage | com.it_nomads.fluttersecurestorage
Flutter > file_picker | com.mr.flutter.plugin.filepicker
Flutter > fluttertoast | io.github.ponnamkarthik.toast
Flutter > just_audio and audio_service | com.ryanheise
Flutter > audioplayers | xyz.luan.audioplayers
Flutter > mobile_scanner | dev.steenbakker.mobile_scanner
Flutter > location | com.lyokone.location
Flutter > app_links | com.llfbandit.app_links
Flutter > record | com.llfbandit.record
Flutter > FlutterCandies plugins | com.fluttercandies
Flutter > media_kit | com.alexmercerind libmediakitandroidhelper.so
Flutter > native splash | net.jonhanson.flutter_native_splash
Flutter > open_file | com.crazecoder.openfile
Flutter > printing | net.nfet.flutter.printing
Flutter > image_cropper | vn.hunghd.flutter.plugins.imagecropper
Flutter > downloader | vn.hunghd.flutterdownloader
Flutter > jni | com.github.dart_lang.jni libdartjni.so
Flutter > Isar | dev.isar libisar.so
Flutter > Boost | com.idlefish.flutterboost
React Native | com.facebook.react +com.facebook.debug +com.facebook.perftest +com.facebook.systrace +com.facebook.fbreact libreactnative*.so libreact_*.so librrc_*.so libjsi.so libjsinspector*.so libjsijniprofiler.so libjsctooling.so libjscexecutor.so libfabricjni.so libturbomodulejsijni.so libmapbufferjni.so libreactperfloggerjni.so libruntimeexecutor.so libuimanagerjni.so librninstance.so
React Native > Hermes | com.facebook.hermes libhermes*.so
React Native > JavaScriptCore | org.webkit.androidjsc libjsc.so
React Native > Reanimated | com.swmansion.reanimated +com.swmansion.common libreanimated.so
React Native > Worklets | com.swmansion.worklets libworklets.so
React Native > Gesture Handler | com.swmansion.gesturehandler libgesturehandler.so
React Native > Screens | com.swmansion.rnscreens librnscreens.so libreact_codegen_rnscreens.so
React Native > Safe Area Context | com.th3rdwave.safeareacontext libreact_codegen_safeareacontext.so
React Native > SVG | com.horcrux.svg libreact_codegen_rnsvg.so
React Native > Async Storage | com.reactnativecommunity.asyncstorage
React Native > WebView | com.reactnativecommunity.webview
React Native > community modules | com.reactnativecommunity org.reactnative com.reactcommunity
React Native > Vector Icons | com.oblador.vectoricons
React Native > Keychain | com.oblador.keychain
React Native > Firebase | io.invertase.firebase
React Native > Notifee | app.notifee io.invertase.notifee
React Native > Skia | com.shopify.reactnative.skia librnskia.so
React Native > FlashList | com.shopify.reactnative.flash_list
React Native > VisionCamera | com.mrousavy.camera libVisionCamera.so
React Native > MMKV | com.reactnativemmkv com.mrousavy.mmkv libreactnativemmkv.so libreact-native-mmkv.so libNitroMmkv.so
React Native > Nitro Modules | com.margelo.nitro libNitroModules.so
React Native > Maps | com.rnmaps com.airbnb.android.react.maps
React Native > Lottie | com.airbnb.android.react.lottie
React Native > Video | com.brentvatne
React Native > Track Player | com.doublesymmetry com.guichaguri.trackplayer
React Native > Device Info | com.learnium.RNDeviceInfo
React Native > Linear Gradient | com.BV.LinearGradient
React Native > FastImage | com.dylanvann.fastimage
React Native > FS | com.rnfs
React Native > Blob Util | com.ReactNativeBlobUtil com.RNFetchBlob
React Native > Image Picker | com.imagepicker
React Native > Image Crop Picker | com.reactnative.ivpusic.imagepicker
React Native > Pager View | com.reactnativepagerview
React Native > Keyboard Controller | com.reactnativekeyboardcontroller
React Native > Navigation (Wix) | com.reactnativenavigation
React Native > Zoontek modules | com.zoontek
React Native > Splash Screen | org.devio.rn.splashscreen
React Native > Share | cl.json
React Native > Push Notification | com.dieam.reactnativepushnotification
React Native > Google Sign-In | com.reactnativegooglesignin co.apptailor.googlesignin
React Native > CodePush | com.microsoft.codepush
React Native > Get Random Values | org.linusu
Expo | expo.modules expo.core org.unimodules host.exp.exponent versioned.host.exp.exponent libexpo-*.so
Expo > Modules Core | expo.modules.core expo.modules.kotlin expo.modules.adapters expo.modules.interfaces libexpo-modules-core.so
Expo > Updates | expo.modules.updates
Expo > Dev Client | expo.modules.devlauncher expo.modules.devmenu
Expo > Notifications | expo.modules.notifications
Expo > FileSystem | expo.modules.filesystem
Expo > Camera | expo.modules.camera
Expo > Location | expo.modules.location
Expo > Image | expo.modules.image
Expo > AV | expo.modules.av libexpo-av.so
Expo > SQLite | expo.modules.sqlite libexpo-sqlite.so
Cordova | org.apache.cordova com.phonegap
Cordova > community plugins | nl.xservices.plugins de.appplant.cordova cordova.plugins io.github.pwlin.cordova com.adobe.phonegap by.chemerisuk.cordova
Ionic | com.ionicframework.cordova io.ionic.keyboard io.ionic.libs
Capacitor | com.getcapacitor com.capacitorjs capacitor.cordova.android.plugins capacitor.android.plugins
Crosswalk | org.xwalk org.crosswalk libxwalk*.so
NativeScript | com.tns org.nativescript libNativeScript.so
.NET for Android (Xamarin) | mono xamarin.android microsoft.maui com.microsoft.maui com.xamarin net.dot libmonodroid*.so libmonosgen-2.0.so libxamarin-*.so libmono-native.so libmono-btls-shared.so libmono-component-*.so libxa-internal-api.so libaot-*.so libassemblies.*.so libassembly-store.so libSystem.*.so
SkiaSharp | libSkiaSharp.so libHarfBuzzSharp.so
Qt | org.qtproject org.kde.necessitas libQt5*.so libQt6*.so libplugins_*.so libqml_*.so
Kivy (python-for-android) | org.kivy org.renpy.android org.jnius
Titanium | org.appcelerator ti.modules libkroll-v8.so
Adobe AIR | com.adobe.air com.adobe.fre com.adobe.flashplayer com.adobe.flashruntime
Delphi FireMonkey | com.embarcadero
B4A | anywheresoftware.b4a
App Inventor | com.google.appinventor
Kawa | gnu.kawa gnu.expr gnu.mapping gnu.lists gnu.bytecode +gnu.math +gnu.text +gnu.xml +gnu.xquery +gnu.commonlisp +gnu.ecmascript +gnu.q2 +kawa +com.google.youngandroid
Codename One | com.codename1
Tauri | app.tauri
Processing | processing.core processing.android +processing
DroidScript | com.smartphoneremote
Weex | com.taobao.weex org.apache.weex libweex*.so
uni-app (DCloud) | io.dcloud
APICloud | com.uzmap.pkg
Hippy | com.tencent.mtt.hippy libhippy*.so
Lynx | com.lynx liblynx*.so
GeckoView | org.mozilla.geckoview org.mozilla.gecko libxul.so libmozglue.so
Mozilla Android Components | mozilla.components mozilla.appservices libmegazord.so
Tencent X5 WebView | com.tencent.smtt com.tencent.tbs
Flutter > image_compress | com.example.flutterimagecompress
Flutter > workmanager | be.tramckrijte.workmanager
Flutter > foreground_task | com.pravera.flutter_foreground_task
Flutter > background_service | id.flutter.flutter_background_service
Flutter > flutter_tts | com.tundralabs.fluttertts com.eyedeadevelopment.fluttertts
Flutter > speech_to_text | com.csdcorp.speech_to_text
Flutter > flutter_blue | com.pauldemarco.flutter_blue com.lib.flutter_blue_plus com.boskokg.flutter_blue_plus
Flutter > sign_in_with_apple | com.aboutyou.dart_packages.sign_in_with_apple
Flutter > facebook_auth | app.meedu.flutter_facebook_auth
Flutter > in_app_review | dev.britannio.in_app_review
Flutter > home_widget | es.antonborri.home_widget
Flutter > dynamic_color | io.material.plugins.dynamic_color
Flutter > keyboard_visibility | com.jrai.flutter_keyboard_visibility
Flutter > uni_links | name.avioli.unilinks
Flutter > qr_code_scanner | net.touchcapture.qr
Flutter > WebRTC | com.cloudwebrtc.webrtc
Flutter > sqlite3_flutter_libs | eu.simonbinder.sqlite3_flutter_libs
Flutter > wakelock | creativemaybeno.wakelock
React Native > Config | com.lugg.ReactNativeConfig com.lugg.RNCConfig
React Native > Date Picker | com.henninghall.date_picker
React Native > Document Picker | com.reactnativedocumentpicker com.reactnativedocuments
React Native > PDF | org.wonday.pdf
React Native > Orientation Locker | org.wonday.orientation
React Native > Sound | com.zmxv.RNSound
React Native > View Shot | fr.greweb.reactnativeviewshot
React Native > Haptic Feedback | com.mkuczera
React Native > Contacts | com.rt2zz.reactnativecontacts
React Native > Geolocation Service | com.agontuk.RNFusedLocation
React Native > In-App Browser | com.proyecto26.inappbrowser
React Native > IAP | com.dooboolab.rniap com.dooboolab.RNIap
React Native > SQLite Storage | org.pgsqlite
React Native > op-sqlite | com.op.sqlite libop-sqlite.so
React Native > WatermelonDB | com.nozbe.watermelondb libwatermelondb-jsi.so
React Native > Zip Archive | com.rnziparchive
React Native > Blur | com.cmcewen.blurview
React Native > BLE PLX | com.bleplx
React Native > WebRTC | com.oney.WebRTCModule
React Native > Stripe | com.reactnativestripesdk
Skiko | org.jetbrains.skiko org.jetbrains.skia libskiko*.so
AndroLua | com.androlua
Auto.js | com.stardust
`,
  games: `
Unity | com.unity3d.player com.unity3d.plugin com.unity.androidnotifications com.unity.purchasing +bitter.jnibridge libunity.so libil2cpp.so libmonobdwgc-2.0.so lib_burst_generated.so
Unreal Engine | com.epicgames.ue4 com.epicgames.unreal libUE4.so libUnreal.so
Godot | org.godotengine com.godot.game libgodot_android.so
libGDX | com.badlogic.gdx com.badlogic.ashley libgdx*.so
Cocos | org.cocos2dx com.cocos.lib libcocos*.so
Defold | com.dynamo.android com.defold
GameMaker | com.yoyogames libyoyo.so
Solar2D (Corona) | com.ansca.corona +com.naef.jnlua libcorona.so
LÖVE | org.love2d liblove.so
SDL | org.libsdl libSDL2*.so libSDL3*.so
AndEngine | org.andengine org.anddev.andengine libandengine*.so
jMonkeyEngine | com.jme3
OpenFL (Lime) | org.haxe liblime.so
Egret | org.egret libegret.so
LayaAir | layaair.game liblayaair.so
Spine | com.esotericsoftware.spine
JBox2D | org.jbox2d
Rajawali | org.rajawali3d
Filament | com.google.android.filament libfilament*.so libgltfio-jni.so
Sceneform and SceneView | com.google.ar.sceneform io.github.sceneview
ARCore | com.google.ar.core libarcore_sdk*.so
Google VR | com.google.vr com.google.vrtoolkit com.google.cardboard libgvr*.so
Vuforia | com.vuforia com.qualcomm.vuforia libVuforia*.so
OpenXR | libopenxr_loader.so
FMOD | org.fmod libfmod*.so
Wwise | com.audiokinetic libAkSoundEngine.so
OpenAL | libopenal.so
xLua | libxlua.so
`,
  packer: `
360 Jiagu | com.stub com.qihoo.util +com.tianyu.util libjiagu*.so libprotectClass*.so
Tencent Legu | com.tencent.StubShell com.wrapper.proxyapplication libshella*.so libshellx*.so libshell-super*.so
Bangcle (SecNeo) | com.secneo.apkwrapper com.secshell com.SecShell com.bangcle libsecexe.so libsecmain.so libSecShell*.so libDexHelper*.so
Ijiami | s.h.e.l.l libexecmain.so libijm*.so
Baidu Protect | com.baidu.protect libbaiduprotect*.so
Alibaba Mobile Security | com.ali.mobisecenhance libmobisec.so
NetEase Yidun | com.netease.nis.wrapper libnesec*.so
Naga | libchaosvmp.so libddog.so libfdog.so
Kiwisec | com.kiwisec libkwscmm.so libkwscr.so libkwslinker.so
APKProtect | libAPKProtect.so
DexProtector | libdexprotector*.so
AppSealing | com.inka.appsealing libcovault-appsec.so
LIAPP | com.lockincomp.liapp
dpt-shell | com.luoyesiqiu.shell com.luoye.dpt libdpt.so
`,
};
