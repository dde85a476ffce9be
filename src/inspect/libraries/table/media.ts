import type { LibraryLines } from '../kinds';

export const MEDIA: LibraryLines = {
  images: `
Glide | com.bumptech.glide
Glide Transformations | jp.wasabeef.glide
Picasso | com.squareup.picasso com.squareup.picasso3 com.jakewharton.picasso
Picasso Transformations | jp.wasabeef.picasso
Coil | coil coil3
Fresco | com.facebook.fresco com.facebook.imagepipeline com.facebook.imagepipelinebase com.facebook.drawee com.facebook.imageformat com.facebook.imageutils +com.facebook.common +com.facebook.fbcore +com.facebook.cache +com.facebook.datasource +com.facebook.binaryresource +com.facebook.animated +com.facebook.webpsupport +com.facebook.widget.text +com.facebook.callercontext +com.facebook.drawable +com.facebook.memory +com.facebook.middleware +com.facebook.nativefilters +com.facebook.nativeimagetranscoder libimagepipeline.so libnative-imagetranscoder.so libnative-filters.so libgifimage.so libstatic-webp.so libwebpimage.so
Universal Image Loader | com.nostra13.universalimageloader
Landscapist | com.skydoves.landscapist
Sketch | com.github.panpf.sketch me.panpf.sketch
Kamel | io.kamel
PhotoView | uk.co.senab.photoview com.github.chrisbanes.photoview
Subsampling Scale Image View | com.davemorrissey.labs.subscaleview
TouchImageView | com.ortiz.touchview
ImageViewZoom | it.sephiroth.android.library.imagezoom
Telephoto | me.saket.telephoto
CircleImageView | de.hdodenhof.circleimageview
CircularImageView | com.mikhaellopez.circularimageview
RoundedImageView | com.makeramen.roundedimageview
Shape Image View | com.github.siyamed.shapeimageview
android-gif-drawable | pl.droidsonroids.gif +pl.droidsonroids.relinker libpl_droidsonroids_gif*.so
APNG4Android | com.github.penfeizhou.animation
libavif | org.aomedia.avif libavif_android.so
AndroidSVG | com.caverock.androidsvg
uCrop | com.yalantis.ucrop libucrop.so
Android Image Cropper | com.theartofdev.edmodo.cropper com.canhub.cropper
android-crop | com.soundcloud.android.crop
Matisse | com.zhihu.matisse
PictureSelector | com.luck.picture
ImagePicker (Dhaval) | com.github.dhaval2404.imagepicker
Image Picker (Esa Firmansyah) | com.esafirm.imagepicker
EasyImage | pl.aprilapps.easyphotopicker
Compressor | id.zelory.compressor
Luban | top.zibin.luban
GPUImage | jp.co.cyberagent.android.gpuimage libgpuimage-library.so
PhotoEditor | ja.burhanrashid52.photoeditor
metadata-extractor | com.drew
Adobe XMPCore | com.adobe.xmp com.adobe.internal.xmp
Cloudinary | com.cloudinary
Giphy | com.giphy.sdk
libjpeg-turbo | libturbojpeg.so libjpeg-turbo.so
libwebp | libwebp.so libwebpdemux.so libwebpmux.so libsharpyuv.so
libyuv | libyuv.so
StfalconImageViewer | com.stfalcon.imageviewer com.stfalcon.frescoimageviewer
BigImageViewer | com.github.piasy.biv
GestureViews | com.alexvasilkov.gestures
ZoomLayout | com.otaliastudios.zoom
Zoomable | net.engawapg.lib.zoomable
ZoomImage | com.github.panpf.zoomimage
ImagePicker (jeasonlzy) | com.lzy.imagepicker
TakePhoto | com.jph.takephoto org.devio.takephoto
PhotoPicker | me.iwf.photopicker
MultiImageSelector | me.nereo.multi_image_selector
Album | com.yanzhenjie.album
EasyPhotos | com.huantansheng.easyphotos
SmartImageView | com.loopj.android.image
svg-android | com.larvalabs.svgandroid
JXL and AVIF Coder | com.awxkee.jxlcoder com.radzivon.bartoshyk.avif libjxlcoder.so
PNGJ | ar.com.hjg.pngj
`,
  media: `
ExoPlayer | com.google.android.exoplayer2 com.google.android.exoplayer
ijkplayer | tv.danmaku.ijk libijk*.so
LibVLC | org.videolan.libvlc libvlc.so libvlcjni.so
mpv | dev.jdtech.mpv libmpv.so
Vitamio | io.vov.vitamio libvinit.so
GSYVideoPlayer | com.shuyu.gsyvideoplayer
JiaoZiVideoPlayer | cn.jzvd fm.jiecao.jcvideoplayer_lib
DKVideoPlayer | xyz.doikki.videoplayer com.dueeeke.videoplayer
DanmakuFlameMaster | master.flame.danmaku
AndroidVideoCache | com.danikula.videocache
YouTube Android Player API | com.google.android.youtube.player
android-youtube-player | com.pierfrancescosoffritti.androidyoutubeplayer
NewPipe Extractor | org.schabi.newpipe.extractor
youtubedl-android | com.yausername
Brightcove | com.brightcove
JW Player | com.jwplayer com.longtailvideo.jwplayer
Bitmovin | com.bitmovin
Amazon IVS | com.amazonaws.ivs
Spotify SDK | com.spotify.sdk.android com.spotify.android.appremote com.spotify.protocol
Spotify Web API (kaaes) | kaaes.spotify.webapi +com.spotify.webapi
Aliyun Player | com.aliyun.player com.cicada.player libsaasCorePlayer.so libalivcffmpeg.so
Tencent LiteAV | com.tencent.liteav com.tencent.rtmp com.tencent.trtc com.tencent.ugc libliteavsdk.so libtxffmpeg.so libtxsoundtouch.so
FFmpeg | libavcodec*.so libavformat*.so libavutil*.so libavfilter*.so libavdevice*.so libswscale*.so libswresample*.so libffmpeg.so
FFmpegKit | com.arthenica libffmpegkit*.so libmobileffmpeg*.so
FFmpegMediaMetadataRetriever | wseemann.media libffmpeg_mediametadataretriever_jni.so
GStreamer | org.freedesktop.gstreamer libgstreamer_android.so
mp4parser | com.coremedia.iso com.googlecode.mp4parser org.mp4parser com.mp4parser
JCodec | org.jcodec
Transcoder | com.otaliastudios.transcoder
RootEncoder | com.pedro.encoder com.pedro.rtmp com.pedro.rtsp com.pedro.rtplibrary com.pedro.library
Jaudiotagger | org.jaudiotagger
mp3agic | com.mpatric.mp3agic
JLayer | javazoom.jl
TarsosDSP | be.tarsos.dsp
Oboe | liboboe.so
LAME | libmp3lame.so
Opus | libopus.so
BASS | com.un4seen.bass libbass*.so
CameraView | com.otaliastudios.cameraview
CameraKit | com.camerakit com.wonderkiln.camerakit
Fotoapparat | io.fotoapparat
UVCCamera | com.serenegiant libUVCCamera.so
ExoMedia | com.devbrackets.android.exomedia
PLDroidPlayer | com.pili.pldroid
FFmpeg Android | com.github.hiteshsondhi88.libffmpeg nl.bravobit.ffmpeg
LightCompressor | com.abedelazizshe.lightcompressorlibrary
LiTr | com.linkedin.android.litr
TagLib | com.kyant.taglib libtaglib.so
Connect SDK | com.connectsdk
Jellyfin SDK | org.jellyfin.sdk
dav1d | libdav1d.so
`,
};
