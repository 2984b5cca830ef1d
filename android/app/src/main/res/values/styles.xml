<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/page_background</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/page_background</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>

    <style name="RingTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/night_start</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:windowLayoutInDisplayCutoutMode" tools:targetApi="28">shortEdges</item>
    </style>

    <style name="RingText" parent="">
        <item name="android:fontFamily">@font/reddit_sans_medium</item>
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/on_gradient</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="RingButton" parent="RingText">
        <item name="android:fontFamily">@font/reddit_sans_semibold</item>
        <item name="android:paddingStart">24dp</item>
        <item name="android:paddingEnd">24dp</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
    </style>

    <!-- A launcher does not load an app's fonts, so widgets use the system's. -->
    <style name="WidgetText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/on_gradient</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetTextStrong" parent="WidgetText">
        <item name="android:fontFamily">sans-serif-medium</item>
    </style>

    <style name="WidgetRoot" parent="">
        <item name="android:background">@drawable/widget_background_night</item>
        <item name="android:padding">14dp</item>
    </style>
</resources>
