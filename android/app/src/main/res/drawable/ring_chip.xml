<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/on_gradient_fill" />
    <stroke
        android:width="1dp"
        android:color="@color/on_gradient_border" />
    <corners android:radius="48dp" />
</shape>
