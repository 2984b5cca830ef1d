<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:centerColor="@color/glow_middle"
        android:centerX="0.5"
        android:centerY="1"
        android:endColor="@color/glow_edge"
        android:gradientRadius="260dp"
        android:startColor="@color/glow_center"
        android:type="radial" />
</shape>
