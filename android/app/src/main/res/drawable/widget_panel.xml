<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/on_gradient_shade" />
    <corners android:radius="16dp" />
</shape>
