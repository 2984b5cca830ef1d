<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto"
    android:id="@+id/ring_root"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/ring_background_night">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:orientation="vertical"
        android:paddingBottom="24dp"
        android:paddingEnd="24dp"
        android:paddingStart="24dp">

        <!-- The buttons stay outside the scrolling area, so Stop is always on screen. -->
        <ScrollView
            android:id="@+id/ring_content"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:fillViewport="true">

            <LinearLayout
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:gravity="center_horizontal"
                android:orientation="vertical">

                <Space
                    android:layout_width="0dp"
                    android:layout_height="16dp"
                    android:layout_weight="1" />

                <LinearLayout
                    android:id="@+id/ring_category"
                    android:layout_width="wrap_content"
                    android:layout_height="wrap_content"
                    android:background="@drawable/ring_chip"
                    android:gravity="center_vertical"
                    android:minHeight="38dp"
                    android:paddingEnd="16dp"
                    android:paddingStart="14dp">

                    <ImageView
                        android:id="@+id/ring_category_icon"
                        android:layout_width="18dp"
                        android:layout_height="18dp"
                        android:layout_marginEnd="8dp"
                        android:importantForAccessibility="no" />

                    <TextView
                        android:id="@+id/ring_category_name"
                        style="@style/RingText"
                        android:layout_width="wrap_content"
                        android:layout_height="wrap_content" />
                </LinearLayout>

                <!-- Sized in dp and shrunk to fit, so that no font scale truncates the time. -->
                <TextView
                    android:id="@+id/ring_time"
                    style="@style/RingText"
                    android:layout_width="match_parent"
                    android:layout_height="128dp"
                    android:layout_marginTop="4dp"
                    android:autoSizeMaxTextSize="96dp"
                    android:autoSizeMinTextSize="40dp"
                    android:autoSizeTextType="uniform"
                    android:fontFeatureSettings="tnum"
                    android:includeFontPadding="false"
                    android:maxLines="1" />

                <TextView
                    android:id="@+id/ring_label"
                    style="@style/RingText"
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:textSize="26sp" />

                <TextView
                    android:id="@+id/ring_details"
                    style="@style/RingText"
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:layout_marginTop="4dp"
                    android:fontFamily="@font/reddit_sans_regular" />

                <TextView
                    android:id="@+id/ring_queued"
                    style="@style/RingText"
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:layout_marginTop="4dp"
                    android:accessibilityLiveRegion="polite" />

                <Space
                    android:layout_width="0dp"
                    android:layout_height="16dp"
                    android:layout_weight="1" />

                <FrameLayout
                    android:layout_width="@dimen/ring_halo_size"
                    android:layout_height="@dimen/ring_halo_size"
                    android:importantForAccessibility="noHideDescendants">

                    <View
                        android:id="@+id/ring_halo"
                        android:layout_width="match_parent"
                        android:layout_height="match_parent"
                        android:background="@drawable/ring_halo" />

                    <ImageView
                        android:layout_width="@dimen/ring_sun_size"
                        android:layout_height="@dimen/ring_sun_size"
                        android:layout_gravity="center"
                        android:background="@drawable/ring_sun"
                        android:importantForAccessibility="no"
                        android:padding="@dimen/ring_sun_padding"
                        android:src="@drawable/ic_bell"
                        app:tint="@color/sun_icon" />
                </FrameLayout>

                <Space
                    android:layout_width="0dp"
                    android:layout_height="16dp"
                    android:layout_weight="0.4" />
            </LinearLayout>
        </ScrollView>

        <Button
            android:id="@+id/ring_snooze"
            style="@style/RingButton"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginBottom="14dp"
            android:background="@drawable/ring_snooze_button"
            android:minHeight="64dp"
            android:textSize="19sp" />

        <Button
            android:id="@+id/ring_stop"
            style="@style/RingButton"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:accessibilityTraversalBefore="@id/ring_content"
            android:background="@drawable/ring_stop_button"
            android:minHeight="80dp"
            android:text="@string/action_stop"
            android:textColor="@color/stop_text"
            android:textSize="24sp" />
    </LinearLayout>
</FrameLayout>
