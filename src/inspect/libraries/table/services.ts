import type { LibraryLines } from '../kinds';

export const SERVICES: LibraryLines = {
  cloud: `
Google API Client | com.google.api.client com.google.api.services
Google Cloud client | com.google.cloud com.google.api.gax com.google.api.core com.google.api.pathtemplate com.google.api.resourcenames com.google.iam
Google Auth Library | com.google.auth
Google AI (Gemini) | com.google.ai.client.generativeai com.google.genai
OpenAI clients | com.aallam.openai com.openai.client com.openai.models com.openai.services com.openai.core com.theokanning.openai
AWS SDK | com.amazonaws aws.sdk.kotlin aws.smithy.kotlin software.amazon.awssdk
AWS Amplify | com.amplifyframework
Azure SDK | com.azure com.microsoft.azure com.microsoft.windowsazure
Microsoft Graph | com.microsoft.graph
Supabase | io.github.jan.supabase
Appwrite | io.appwrite
Parse | com.parse
Backendless | com.backendless +weborb
LeanCloud | cn.leancloud com.avos.avoscloud +com.avoscloud
Bmob | cn.bmob +com.bmob libbmob.so
Dropbox | com.dropbox.core com.dropbox.client2
Nextcloud and ownCloud library | com.owncloud.android.lib com.nextcloud.android.sso
Algolia | com.algolia
Contentful | com.contentful
LaunchDarkly | com.launchdarkly
Split | io.split.android
GrowthBook | com.sdk.growthbook
Salesforce Mobile SDK | com.salesforce.androidsdk
Alibaba Cloud | com.alibaba.sdk.android
Alibaba device ID (UTDID) | com.ta.utdid2 com.ut.device
Tencent Cloud | com.tencent.cos com.tencent.qcloud
Qiniu | com.qiniu
Umeng common | com.umeng
MobTech | com.mob.tools com.mob.commons =com.mob
QWeather | com.qweather.sdk interfaces.heweather.com
OneTrust | com.onetrust
Didomi | io.didomi
Usercentrics | com.usercentrics
Sourcepoint | com.sourcepoint
`,
  push: `
OneSignal | com.onesignal
Airship | com.urbanairship
Pushwoosh | com.pushwoosh
Pushy | me.pushy.sdk
Batch | com.batch.android
Iterable | com.iterable.iterableapi
Customer.io | io.customer
Klaviyo | com.klaviyo
Emarsys | com.emarsys
Salesforce Marketing Cloud | com.salesforce.marketingcloud com.exacttarget.etpushsdk
UnifiedPush | org.unifiedpush.android
Amazon Device Messaging | com.amazon.device.messaging
Pushe | co.pushe.plus co.ronash.pushe
JPush | cn.jpush cn.jiguang libjcore*.so libjpush*.so
Getui | com.igexin com.getui libgetuiext*.so
Umeng Push | com.umeng.message +com.taobao.accs +com.taobao.agoo +org.android.agoo +org.android.spdy +anet.channel +anetwork.channel
Xiaomi Push | com.xiaomi.mipush com.xiaomi.push +com.xiaomi.channel +com.xiaomi.clientreport +com.xiaomi.xmpush +com.xiaomi.smack
OPPO Push | com.heytap.msp.push com.heytap.mcssdk com.coloros.mcssdk
vivo Push | com.vivo.push
Meizu Push | com.meizu.cloud.pushsdk
Honor Push | com.hihonor.push
Baidu Push | com.baidu.android.pushservice libbdpush*.so
Tencent Push (TPNS) | com.tencent.android.tpush com.tencent.tpns libtpnsSecurity.so
`,
  payments: `
Stripe | com.stripe
PayPal | com.paypal +lib.android.paypal.com.magnessdk
Braintree | com.braintreepayments
Cardinal Commerce | com.cardinalcommerce
card.io | io.card.payment libcardio*.so
Adyen | com.adyen
Square In-App Payments | sqip
Klarna | com.klarna.mobile
Plaid | com.plaid
Razorpay | com.razorpay
Paytm | com.paytm.pgsdk +easypay
PayU | com.payu com.payumoney
Cashfree | com.cashfree com.gocashfree
PhonePe | com.phonepe.intent.sdk
Juspay | in.juspay
Paystack | co.paystack.android
Flutterwave | com.flutterwave
Midtrans | com.midtrans
Mercado Pago | com.mercadopago.android.px
YooKassa | ru.yoomoney.sdk
RevenueCat | com.revenuecat
Adapty | com.adapty
Qonversion | com.qonversion
Superwall | com.superwall
In-App Billing v3 (anjlab) | com.anjlab.android.iab
Amazon Appstore SDK | com.amazon.device.iap com.amazon.device.drm com.amazon.inapp.purchasing
Samsung In-App Purchase | com.samsung.android.sdk.iap
RuStore SDK | ru.rustore.sdk
Alipay | com.alipay
UnionPay | com.unionpay libentryexpro.so libuptsmaddon*.so
`,
  accounts: `
Facebook SDK | com.facebook.login com.facebook.share com.facebook.internal com.facebook.applinks com.facebook.gamingservices com.facebook.messenger com.facebook.devicerequests com.facebook.android com.facebook.bolts =com.facebook +com.facebook.core +com.facebook.common +com.facebook.widget +com.facebook.model +com.facebook.places +com.facebook.referrals
Facebook Account Kit | com.facebook.accountkit
Twitter Kit | com.twitter.sdk.android
Snap Kit | com.snapchat.kit com.snap.corekit com.snap.loginkit com.snap.creativekit
TikTok and Douyin Open SDK | com.tiktok.open.sdk com.bytedance.sdk.open
LINE SDK | com.linecorp.linesdk
Kakao SDK | com.kakao.sdk com.kakao.auth com.kakao.usermgmt com.kakao.network com.kakao.util
Naver Login | com.navercorp.nid com.nhn.android.naverlogin
VK SDK | com.vk.sdk com.vk.api.sdk com.vk.id
Truecaller SDK | com.truecaller.android.sdk
Login with Amazon | com.amazon.identity.auth
Microsoft Authentication Library | com.microsoft.identity com.microsoft.aad.adal
AppAuth | net.openid.appauth
Auth0 | com.auth0
Okta | com.okta
Signpost | oauth.signpost
ScribeJava | org.scribe com.github.scribejava
WeChat Open SDK | com.tencent.mm.opensdk com.tencent.mm.sdk
QQ Open SDK | com.tencent.connect com.tencent.tauth com.tencent.open
Weibo SDK | com.sina.weibo.sdk libweibosdkcore.so
DingTalk Share | com.android.dingtalk.share
Umeng Share | com.umeng.socialize
ShareSDK | cn.sharesdk
SMSSDK | cn.smssdk
China Mobile number login | com.cmic.sso com.cmic.gen.sdk
LinkedIn SDK | com.linkedin.platform
Zalo SDK | com.zing.zalo.zalosdk
Yandex ID | com.yandex.authsdk
Digits | com.digits.sdk.android
Evernote SDK | com.evernote.client com.evernote.edam com.evernote.thrift
`,
  communication: `
WebRTC | org.webrtc libjingle_peerconnection_so.so
Agora | io.agora libagora*.so
Twilio | com.twilio tvi.webrtc tvo.webrtc libtwilio*.so
LiveKit | io.livekit livekit.org.webrtc +livekit liblkjingle_peerconnection_so.so
Jitsi Meet SDK | org.jitsi.meet.sdk
Zoom SDK | us.zoom com.zipow
Vonage Video (OpenTok) | com.opentok libopentok.so
ZEGO | im.zego com.zego com.zegocloud libZego*.so
Sinch | com.sinch libsinch-android-rtc.so
Linphone | org.linphone.core org.linphone.mediastream liblinphone*.so libmediastreamer*.so libbctoolbox*.so libortp*.so
PJSIP | org.pjsip libpjsua2.so
Sendbird | com.sendbird
Stream | io.getstream
CometChat | com.cometchat
QuickBlox | com.quickblox
PubNub | com.pubnub
Pusher | com.pusher
Ably | io.ably
Matrix SDK | org.matrix.android.sdk org.matrix.rustcomponents org.matrix.olm libolm.so libmatrix_sdk*.so
TDLib | org.drinkless libtdjni.so
Intercom | io.intercom
Zendesk | zendesk com.zendesk com.zopim
Freshchat | com.freshchat
Helpshift | com.helpshift
Crisp | im.crisp.client
Apptentive | com.apptentive apptentive.com.android
UserVoice | com.uservoice
RongCloud | io.rong libRongIMLib.so
Easemob | com.hyphenate com.easemob libhyphenate*.so
NetEase Yunxin | com.netease.nimlib com.netease.nim.uikit
Tencent IM | com.tencent.imsdk libImSDK.so
`,
  maps: `
Mapbox | com.mapbox libmapbox*.so
MapLibre | org.maplibre libmaplibre.so
osmdroid | org.osmdroid +microsoft.mappoint
Mapsforge and VTM | org.mapsforge org.oscim libvtm-jni.so
GraphHopper | com.graphhopper
HERE SDK | com.here.sdk com.here.android.mpa libheresdk.so
TomTom SDK | com.tomtom.sdk com.tomtom.online
ArcGIS | com.esri com.arcgismaps libruntimecore*.so
Yandex MapKit | com.yandex.mapkit com.yandex.runtime libmaps-mobile.so
Naver Map | com.naver.maps libnavermap.so
Kakao Map | com.kakao.vectormap net.daum.mf.map libDaumMapEngineApi.so libK3fAndroid.so
Baidu Maps | com.baidu.mapapi com.baidu.mapsdkplatform com.baidu.platform +com.baidu.lbsapi +com.baidu.mapsdkvi +com.baidu.mapframework libBaiduMapSDK*.so
Baidu Location | com.baidu.location +com.baidu.geofence liblocSDK*.so
AMap | com.amap com.autonavi +com.loc libAMapSDK*.so
Tencent Maps | com.tencent.map com.tencent.tencentmap com.tencent.mapsdk com.tencent.lbssearch libtencentloc*.so libtxmapengine.so
Radar | io.radar.sdk
Background Geolocation (Transistor) | com.transistorsoft
GeoFire | com.firebase.geofire
JTS | org.locationtech.jts com.vividsolutions.jts
Proj4J | org.locationtech.proj4j
Google Maps Services | com.google.maps.model com.google.maps.errors +com.google.maps
Smart Location | io.nlopez.smartlocation
LOST | com.mapzen.android.lost
Tangram | com.mapzen.tangram libtangram.so
Sunrise and sunset calculators | com.luckycatlabs.sunrisesunset org.shredzone.commons.suncalc
`,
  recognition: `
ZXing | com.google.zxing
ZXing Android Embedded | com.journeyapps.barcodescanner
zxing-cpp | zxingcpp libzxingcpp_android.so
ZBar | net.sourceforge.zbar com.yanzhenjie.zbar libzbar.so libzbarjni.so
Barcode Scanner (dm77) | me.dm7.barcodescanner
Code Scanner | com.budiyev.android.codescanner
QRGen | net.glxn.qrgen
Scandit | com.scandit
Microblink | com.microblink libBlinkID.so
Huawei Mobile Services > Scan Kit | com.huawei.hms.hmsscankit com.huawei.hms.scankit libscannative.so
OpenCV | org.opencv libopencv*.so
BoofCV | boofcv +georegression +org.ddogleg
Tesseract | com.googlecode.tesseract com.googlecode.leptonica libtess.so libtesseract.so liblept.so libleptonica.so
TensorFlow and LiteRT | org.tensorflow com.google.ai.edge.litert com.google.android.gms.tflite :play-services-tflite* libtensorflow*.so libLiteRt*.so libtask_vision_jni.so libtask_text_jni.so libtask_audio_jni.so
MediaPipe | com.google.mediapipe libmediapipe*.so libllm_inference_engine_jni.so
PyTorch | org.pytorch libpytorch*.so libexecutorch*.so
ONNX Runtime | ai.onnxruntime libonnxruntime*.so
ncnn | libncnn.so
MNN | libMNN*.so
Paddle Lite | com.baidu.paddle.lite libpaddle_lite*.so libpaddle_light_api_shared.so
llama.cpp and ggml | libllama.so libggml*.so
sherpa-onnx | com.k2fsa.sherpa libsherpa-*.so
Vosk | org.vosk libvosk.so
PocketSphinx | edu.cmu.pocketsphinx libpocketsphinx_jni.so
Picovoice | ai.picovoice libpv_*.so
Azure Speech | com.microsoft.cognitiveservices.speech libMicrosoft.CognitiveServices.Speech*.so
iFlytek Speech | com.iflytek.cloud com.iflytek.msc com.iflytek.speech libmsc.so
Baidu Speech | com.baidu.speech com.baidu.tts libBaiduSpeechSDK.so libBDSpeechDecoder*.so
Dialogflow (API.AI) | ai.api
ZXingLite | com.king.zxing
android-zxingLibrary | com.uuzuche.lib_zxing
QRCodeReaderView | com.dlazaro66.qrcodereaderview
quickie | io.github.g00fy2.quickie
ArcSoft Face | com.arcsoft.face libarcsoft_face*.so
Face++ | com.megvii
Baidu OCR | com.baidu.ocr
`,
  hardware: `
Nordic Bluetooth libraries | no.nordicsemi.android
RxAndroidBle | com.polidea.rxandroidble com.polidea.rxandroidble2 com.polidea.rxandroidble3 +bleshadow
FastBle | com.clj.fastble
Kable | com.juul.kable
Android Beacon Library | org.altbeacon
Estimote | com.estimote
usb-serial-for-android | com.hoho.android.usbserial
UsbSerial | com.felhr
android-serialport-api | android_serialport_api libserial_port.so
libaums | me.jahnen.libaums com.github.mjdev.libaums
libusb | libusb.so libusb1.0.so libusb-1.0.so libusb100.so
JMRTD | org.jmrtd +net.sf.scuba
ESC/POS ThermalPrinter | com.dantsu.escposprinter
Zebra SDK | com.zebra.sdk com.symbol.emdk
Sunmi Printer | com.sunmi.peripheral woyou.aidlservice
Epson ePOS | com.epson.epos2 com.epson.eposprint libepos2.so
Garmin Connect IQ | com.garmin.android.connectiq
PebbleKit | com.getpebble.android.kit
Tuya | com.tuya com.thingclips
DJI Mobile SDK | dji.sdk dji.common dji.v5 +dji
Samsung SDKs | com.samsung.android.sdk
Seismic | com.squareup.seismic
`,
};
